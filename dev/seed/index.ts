import { ROLES } from '../../domain/core/define';
import { feeDueDates, feeFreeUntil } from '../../domain/fees/schedule';
import { type IsoDate, plusDays, plusMonths } from '../../domain/time/calendar';
import type { Instant } from '../../domain/time/clock';
import { ukInstant } from '../../domain/time/ukTime';
import { userIdOfLogin } from '../../functions/src/access/logins';
import { sessionsOf } from '../../functions/src/access/sessions';
import { type Bank, today } from '../../functions/src/core/bank';
import { jobs } from '../../functions/src/jobs';
import { migrationJobs } from '../../functions/src/migrations';
import { staff, users } from '../../functions/src/people/records';
import { AGENT, CUSTOMERS, type Trader } from '../logins';
import { actAs, SCRIPT_SESSION } from './actor';
import { secondAgent } from './approvals';
import { AREA_SEEDS, openForBusiness, publishMissingReference } from './areas';
import { addAccountHolder } from './people';
import { at, postSamples, type Sample } from './postings';
import { TRADES, tradingHistory } from './trading';

const OPENING_MINUTES = 10 * 60;
const FEE_RUN_MINUTES = 5;

interface History {
  accountId: string;
  samples: Sample[];
  feeDates: IsoDate[];
}

/** Posts the histories, pausing on each fee date for the real fee job. */
async function replay(bank: Bank, histories: History[]) {
  const now = bank.clock.now();
  const feeRuns = histories
    .flatMap(({ feeDates }) => feeDates)
    .sort()
    .map(date => Math.min(now, ukInstant(date, FEE_RUN_MINUTES)));
  let reached: Instant = 0;
  for (const stop of [...feeRuns, now]) {
    for (const { accountId, samples } of histories) {
      await postSamples(
        bank,
        accountId,
        samples.filter(sample => sample.at > reached && sample.at <= stop),
      );
    }
    await jobs.chargeFees.run(at(bank, stop));
    reached = stop;
  }
}

/** Fills an empty project with the sample customers, dated back from today. */
export async function seed(bank: Bank): Promise<void> {
  const agent = await openForBusiness(bank);
  await secondAgent(bank);
  const ago = (months: number, days: number) => plusDays(plusMonths(today(bank), -months), -days);
  const histories: History[] = [];

  async function trading(
    trader: Trader,
    trade: keyof typeof TRADES,
    openedAt: IsoDate,
    switchedIn = false,
  ) {
    const opening = ukInstant(openedAt, OPENING_MINUTES);
    const holder = await addAccountHolder(bank, trader, {
      internalSwitch: switchedIn,
      at: opening,
    });
    histories.push({
      accountId: holder.accountId,
      samples: tradingHistory(TRADES[trade], opening, bank.clock.now()),
      feeDates: feeDueDates(
        { openedAt, feeFreeUntil: feeFreeUntil(openedAt, switchedIn) },
        today(bank),
      ),
    });
    return holder;
  }

  const cast = {
    agent,
    nia: await trading(CUSTOMERS.nia, 'joinery', ago(10, 7)),
    tom: await trading(CUSTOMERS.tom, 'design', ago(18, 3)),
    priya: await trading(CUSTOMERS.priya, 'gardening', ago(3, 12), true),
    owen: await addAccountHolder(bank, CUSTOMERS.owen),
  };
  await replay(bank, histories);
  for (const area of AREA_SEEDS) await area.samples?.(bank, cast);

  const everyone = await users(bank).listDocuments();
  await Promise.all(everyone.map(({ id }) => sessionsOf(bank, id).doc(SCRIPT_SESSION).delete()));
}

export async function seededAgentId(bank: Bank): Promise<string> {
  const { uid } = await bank.auth.getUserByEmail(AGENT.email);
  return userIdOfLogin(uid) ?? uid;
}

/** For a bank that an earlier release seeded: migrates it, and publishes any new reference data. */
export async function bringUpToDate(bank: Bank): Promise<void> {
  await migrationJobs.migrate.run(bank);
  const agent = await actAs(bank, await seededAgentId(bank));
  await staff(bank)
    .doc(agent.userId)
    .update({ roles: [...ROLES] });
  await publishMissingReference(bank, agent);
  await sessionsOf(bank, agent.userId).doc(SCRIPT_SESSION).delete();
}
