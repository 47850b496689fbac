import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { Refusal } from '../../../domain/core/refusal';
import type { supportCalls } from '../../../domain/support/calls';
import { typicalReplyMs } from '../../../domain/support/desk';
import type { Handlers } from '../access/handler';
import { readHolidays } from '../calendar/holidays';
import { today } from '../core/bank';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { deskDoc, recentWaitsDoc } from './records';

function ukNumber(typed: string): string {
  const number = parsePhoneNumberFromString(typed, 'GB');
  if (number?.isPossible() && number.countryCallingCode === '44') return number.formatNational();
  throw new Refusal('invalid_input', `"${typed}" is not a UK phone number.`);
}

export const deskHandlers = {
  async getSupportDesk(bank) {
    const [{ desk, recent }, holidays] = await Promise.all([
      readAll(bank.db, { desk: deskDoc(bank), recent: recentWaitsDoc(bank) }),
      readHolidays(bank, today(bank)),
    ]);
    if (!desk)
      throw new Refusal('not_set_up', 'Our hours and numbers have not been published yet.');
    const published = { ...desk, holidays };
    return {
      ...published,
      typicalReplyMs: typicalReplyMs(published, recent?.waits ?? [], bank.clock.now()),
    };
  },

  publishSupportDesk: (bank, _agent, { hours, fraudHours, phone, fraudPhone }) =>
    transact(bank, async tx => {
      tx.set(deskDoc(bank), {
        hours,
        ...(fraudHours && { fraudHours }),
        phone: ukNumber(phone),
        fraudPhone: ukNumber(fraudPhone),
      });
      return {};
    }),
} satisfies Partial<Handlers<typeof supportCalls>>;
