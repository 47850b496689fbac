import { act } from '@testing-library/react-native';
import { Refusal } from '../../domain/core/refusal';
import { navigationRef } from '../../src/navigation/navigationRef';
import { homeWith } from './support/home';
import { pass, renderApp } from './support/renderApp';
import { press } from './support/thread';

test('a month that is too long for a statement is offered as an export', async () => {
  const { account } = homeWith().current;
  const app = await renderApp({
    answers: {
      getHome: () => homeWith(),
      getStatement: () => Promise.reject(new Refusal('over_limit', 'Export it instead.')),
      listStatements: () => ({ accounts: [{ account, months: [], closingBalances: {} }] }),
      exportTransactions: () => ({ fileName: 'December.csv', base64: '', count: 30_000 }),
    },
  });
  act(() => navigationRef.navigate('Statement', { accountId: account.id, month: '2025-12' }));
  await pass(10);
  await pass(10);
  await press('Export this month');
  await pass(10);
  await press('Share as CSV');

  expect(app.callsTo('exportTransactions')).toEqual([
    { accountId: account.id, from: '2025-12-01', to: '2025-12-31', format: 'csv' },
  ]);
  expect(app.device.documents.share).toHaveBeenCalledTimes(1);
});
