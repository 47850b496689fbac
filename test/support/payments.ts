import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { OTHER_BANKS, PAYEE_ABROAD } from '../../dev/otherBanks';
import { SCRIPT_SESSION } from '../../dev/seed/actor';
import { sessionsOf } from '../../functions/src/access/sessions';
import { addCustomer } from './customers';

const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const publicKey = keys.publicKey.export({ format: 'der', type: 'spki' }).toString('base64');

/** A customer with money, biometrics and a payee at another bank, and each step of paying. */
export async function addPayer(bank, options = {}) {
  const customer = await addCustomer(bank, { pence: 5_000_000, ...options });
  const { accountId, userId, call } = customer;
  await sessionsOf(bank, userId).doc(SCRIPT_SESSION).update({ publicKey });
  const { payee } = await call('addPayee', OTHER_BANKS.timber);

  const payer = {
    ...customer,
    payee,
    review: (amountPence, payeeId = payee.id) =>
      call('reviewPayment', { accountId, payeeId, amountPence, reference: 'Order 12' }),

    async quote(amountPence, details = {}) {
      const { id: payeeId } = await call('addInternationalPayee', { ...PAYEE_ABROAD, ...details });
      return call('quoteInternational', {
        accountId,
        payeeId,
        amountPence,
        reference: '',
        purpose: 'goods',
      });
    },

    /** The input of `confirmPayment`. */
    async signed({ id: paymentId }) {
      const { challenge } = await call('requestPaymentChallenge', { paymentId });
      const signature = sign('sha256', Buffer.from(challenge), keys.privateKey).toString('base64');
      return {
        accountId,
        paymentId,
        idempotencyKey: randomUUID(),
        proof: { by: 'biometrics', signature },
      };
    },

    confirm: async payment => call('confirmPayment', await payer.signed(payment)),
    pay: async (amountPence, payeeId) => payer.confirm(await payer.review(amountPence, payeeId)),

    /** The balance, the available balance and what is left to pay today. */
    async balancesAndAllowance() {
      const { account, allowanceLeftPence } = (await call('getHome', {})).current;
      return [account.balancePence, account.availablePence, allowanceLeftPence];
    },
  };
  return payer;
}

export const incomingTo = ({ sortCode, accountNumber }, details = {}) => ({
  type: 'incoming',
  id: `FP/${randomUUID()}`,
  kind: 'domestic',
  sortCode,
  accountNumber,
  amountPence: 10_000,
  payerName: 'Northlight Books',
  reference: 'Invoice 7',
  ...details,
});

export const noticeTitles = async customer =>
  (await customer.call('listNotices', {})).items.map(({ title }) => title).sort();
