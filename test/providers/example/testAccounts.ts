// The outside world as the example vendor and the dev stand-ins both know it.
import { randomUUID } from 'node:crypto';
import { OTHER_BANKS, PAYEE_ABROAD, UNUSUAL_ACCOUNTS } from '../../../dev/otherBanks';
import { BANK } from '../../../domain/accounts/bankDetails';
import { cleanCode } from '../../../domain/text/clean';
import type {
  NetworkEvent,
  Outcome,
  OutgoingPayment,
} from '../../../functions/src/core/paymentNetwork';
import type { NetworkSandbox } from '../networkSandbox';

export const TEST_NUMBERS = { accepted: '+447700900999', refused: '+440' };

export const TEST_ACCOUNTS: NetworkSandbox['accounts'] = {
  ours: { name: 'Harbour Joinery Ltd', sortCode: BANK.sortCode, accountNumber: '10000001' },
  open: OTHER_BANKS.timber,
  closed: UNUSUAL_ACCOUNTS.closed,
  switched: UNUSUAL_ACCOUNTS.switched,
  unchecked: { name: 'Clee Hill Stone', sortCode: '938611', accountNumber: '07806039' },
  abroad: { name: PAYEE_ABROAD.name, iban: cleanCode(PAYEE_ABROAD.account), bic: PAYEE_ABROAD.bic },
};

export const outcomeFor = ({ id: paymentId, payee }: OutgoingPayment): Outcome =>
  payee.accountNumber === TEST_ACCOUNTS.closed.accountNumber
    ? { type: 'rejected', paymentId, reason: 'That account is closed.' }
    : { type: 'completed', paymentId };

/** Another bank, on a network that takes events through `queue`. */
export function otherBankOn(queue: (event: NetworkEvent) => unknown) {
  const otherBank: NetworkSandbox['otherBank'] = {
    pay: async payment => void (await queue({ ...payment, type: 'incoming', id: randomUUID() })),
    returnPayment: ({ payer: { sortCode, accountNumber }, amountPence }) =>
      otherBank.pay({ kind: 'domestic', sortCode, accountNumber, amountPence }),
    checkName: async question => void (await queue({ ...question, type: 'nameCheck' })),
  };
  return otherBank;
}
