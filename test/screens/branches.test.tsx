import { fireEvent, screen } from '@testing-library/react-native';
import { readDirectory } from '../../domain/branches/reader';
import { HOUR, MINUTE, SECOND } from '../../domain/time/clock';
import { openOfflineCache } from '../../src/services/offlineCache';
import { createQueryClient } from '../../src/services/queries';
import { entryWith, fileOf } from '../support/branchFiles';
import { pass, renderApp } from './support/renderApp';
import { storeOver } from './support/storeOver';

const { branches } = readDirectory(fileOf([entryWith()]));
const listBranches = ({ version }) =>
  version === 'v1'
    ? { version, branches: null, calendar: null }
    : {
        version: 'v1',
        branches,
        calendar: { closures: [], holidays: { '2026-04-03': 'Good Friday' } },
      };

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(SECOND);
}

async function openFinder(options) {
  const app = await renderApp({ answers: { listBranches }, storage: new Map(), ...options });
  await press('Help and branches');
  await press(/Find a branch/);
  return app;
}

test('a row keeps itself current without calling the bank', async () => {
  const { callsTo } = await openFinder();
  expect(screen.getByText('Open until 4:30pm')).toBeVisible();
  jest.setSystemTime(Date.now() + 6 * HOUR);
  await pass(10 * MINUTE);
  expect(screen.getByText('Closes in 20 minutes')).toBeVisible();
  await pass(20 * MINUTE);
  expect(screen.getByText('Opens Fri 9:30am')).toBeVisible();
  expect(callsTo('listBranches')).toEqual([{ version: '' }, { version: 'v1' }, { version: 'v1' }]);
});

test('after a restart, a copy that can’t be checked is shown with its age', async () => {
  const { storage } = await openFinder();
  screen.unmount();
  jest.setSystemTime(Date.parse('2026-01-19T10:00Z'));
  await openFinder({ storage, answers: {} });
  await pass(5 * SECOND);
  expect(screen.getByText('Rhyl')).toBeVisible();
  expect(screen.getByText('Last updated 15 Jan 2026 at 10am.')).toBeVisible();
});

test('long terms are kept offline without taking the directory’s room', async () => {
  const storage = new Map();
  const [queries, afterRestart] = [createQueryClient(), createQueryClient()];
  const key = ['getTermsText', { kind: 'accountTerms', version: 1 }];
  const terms = { text: 'x'.repeat(100_000) };
  await openOfflineCache(queries, storeOver(storage), () => null);
  queries.setQueryData(key, terms);
  queries.setQueryData(['listBranches', {}], listBranches({}));
  await pass(SECOND);
  expect(storage.get('coppice.cache.public').length).toBeLessThan(5000);

  await openOfflineCache(afterRestart, storeOver(storage), () => null);
  expect(afterRestart.getQueryData(key)).toEqual(terms);
});

test('with no number Call is off, and with no maps app the address is given', async () => {
  const { device } = await openFinder();
  device.links.directions.mockRejectedValue(new Error('No app'));
  await press(/Rhyl/);
  expect(screen.getByText('Phone number not known')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
  await press('Get directions');
  expect(screen.getByText(/couldn't open a maps app. Look up 14 Market Street/)).toBeVisible();
});

test('a holiday is named on the row, and when nothing is open now', async () => {
  jest.setSystemTime(Date.parse('2026-04-03T10:00Z'));
  await openFinder();
  expect(screen.getByRole('button', { name: /Closed for Good Friday/ })).toBeVisible();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Open now' }));
  await pass(SECOND);
  expect(screen.queryByText('Rhyl')).toBeNull();
  expect(screen.getByText('Closed for Good Friday')).toBeVisible();
  await press('Clear filters');
  expect(screen.getByText('Rhyl')).toBeVisible();
});

test('the phone is asked where it is only on a tap, and the answer is neither sent nor saved', async () => {
  const { device, backend, storage } = await openFinder();
  expect(device.locate).not.toHaveBeenCalled();
  device.locate.mockResolvedValue({ point: [53.28471, -3.58219] });
  await press('Near me');
  expect(screen.getByText('4.4 mi')).toBeVisible();
  expect(JSON.stringify([...storage, backend.call.mock.calls])).not.toMatch(/53\.28|3\.58/);

  device.locate.mockResolvedValue({ failure: 'noFix' });
  await press('Near me');
  expect(screen.getByText("We couldn't find where you are")).toBeVisible();
  expect(screen.queryByText('4.4 mi')).toBeNull();
});

test('an answer that comes after the customer has typed a place is dropped', async () => {
  const { device } = await openFinder();
  device.locate.mockImplementation(
    ms => new Promise(resolve => setTimeout(resolve, ms, { failure: 'noFix' })),
  );
  await press('Near me');
  fireEvent.changeText(screen.getByPlaceholderText('Town or postcode'), 'LL22 7AA');
  await pass(10 * SECOND);
  expect(screen.getByText('These are the nearest to LL22 7AA.')).toBeVisible();
  expect(screen.queryByText("We couldn't find where you are")).toBeNull();
});

test('an extension is shown, but not dialled', async () => {
  const ContactInfo = { ContactType: 'Phone', ContactContent: '0345 300 0000 ext. 123' };
  const directory = readDirectory(fileOf([entryWith({ ContactInfo })]));
  const { device } = await openFinder({
    answers: { listBranches: () => ({ ...listBranches({}), ...directory }) },
  });
  await press(/Rhyl/);
  expect(screen.getByText('0345 300 0000 x123')).toBeVisible();
  await press('Call');
  expect(device.links.call).toHaveBeenCalledWith('03453000000');
});
