import { notFound, Refusal } from '../../../domain/core/refusal';
import type { perkCalls } from '../../../domain/perks/calls';
import { isOnOffer, type Perk } from '../../../domain/perks/model';
import { formatDate } from '../../../domain/time/format';
import type { Handlers } from '../access/handler';
import { accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { collectionAt, readAll, readMany } from '../core/documents';
import { transact } from '../core/transact';

const perks = (bank: Bank) => collectionAt<Perk & { code: string }>(bank, 'perks');

/** They are listed all at once. */
const MOST_ON_OFFER = 100;

const onOffer = (bank: Bank) =>
  perks(bank).where('expiresAt', '>=', today(bank)).orderBy('expiresAt').limit(MOST_ON_OFFER);

export const perkHandlers: Handlers<typeof perkCalls> = {
  listPerks: async bank => ({ perks: await readMany(onOffer(bank)) }),

  async revealPerkCode(bank, { user }, { perkId }) {
    const { current } = user.accountIds;
    const { perk, account } = await readAll(bank.db, {
      perk: perks(bank).doc(perkId),
      account: current ? accounts(bank).doc(current) : null,
    });
    if (!account || account.status === 'closed')
      throw new Refusal('not_allowed', 'Perks are for customers with an open current account.');
    if (!perk) throw notFound('offer');
    if (!isOnOffer(perk, today(bank)))
      throw new Refusal('expired', `This offer ended on ${formatDate(perk.expiresAt)}.`);
    return { code: perk.code };
  },

  publishPerk: (bank, _agent, perk) =>
    transact(bank, async tx => {
      const { docs } = await tx.get(onOffer(bank));
      if (docs.filter(({ id }) => id !== perk.id).length >= MOST_ON_OFFER) {
        throw new Refusal(
          'over_limit',
          `There are already ${MOST_ON_OFFER} offers. End one first.`,
        );
      }
      tx.set(perks(bank).doc(perk.id), perk);
      return {};
    }),
};
