import orderBy from 'lodash-es/orderBy';
import type { termsCalls } from '../../../domain/terms/calls';
import type { Handlers } from '../access/handler';
import { today } from '../core/bank';
import { readAll, readOne } from '../core/documents';
import { transact } from '../core/transact';
import { latestEdition, latestEditions, termsText } from './records';

export const termsHandlers: Handlers<typeof termsCalls> = {
  listTerms: bank => readAll(bank.db, { editions: latestEditions(bank) }),

  getTermsText: async (bank, _visitor, version) => ({
    text: (await readOne(termsText(bank, version)))?.text ?? null,
  }),

  listAcceptedTerms: async (_bank, { user }) => ({
    accepted: orderBy(user.acceptedTerms, 'acceptedAt', 'desc'),
  }),

  publishTerms: (bank, _agent, { kind, text }) =>
    transact(bank, async tx => {
      const { latest } = await readAll(tx, { latest: latestEdition(bank, kind) });
      const { last } = await readAll(tx, { last: latest ? termsText(bank, latest) : null });
      if (last?.text === text) return last;
      const edition = { kind, version: (latest?.version ?? 0) + 1, publishedOn: today(bank) };
      tx.create(termsText(bank, edition), { ...edition, text });
      tx.set(latestEdition(bank, kind), edition);
      return edition;
    }),
};
