import { postSamples } from '../../../dev/seed/postings';
import { TRADES, tradingHistory } from '../../../dev/seed/trading';

/** A joiner who has traded since 1 September 2025. */
export async function addBusyCustomer(world) {
  const opened = '2025-09-01T09:00Z';
  const customer = await world.addCustomer({ opened });
  await postSamples(
    world.bank,
    customer.accountId,
    tradingHistory(TRADES.joinery, Date.parse(opened), world.bank.clock.now()),
  );
  return customer;
}
