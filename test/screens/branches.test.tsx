import { fireEvent, screen } from '@testing-library/react-native';
import { readDirectory } from '../../domain/branches/reader';
import { HOUR, MINUTE, SECOND } from '../../domain/time/clock';
import { entryWith, fileOf } from '../support/branchFiles';
import { pass, renderApp } from './support/renderApp';

const { branches } = readDirectory(fileOf([entryWith()]));
const listBranches = ({ version }) =>
  version === 'v1'
    ? { version, branches: null, calendar: null }
    : { version: 'v1', branches, calendar: { closures: [], holidays: {} } };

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
  expect(callsTo('listBranches')).toEqual([{ version: '' }, { version: 'v1' }]);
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

test('with no number Call is off, and with no maps app the address is given', async () => {
  const { device } = await openFinder();
  device.links.directions.mockRejectedValue(new Error('No app'));
  await press(/Rhyl/);
  expect(screen.getByText('Phone number not known')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
  await press('Get directions');
  expect(screen.getByText(/couldn't open a maps app. Look up 14 Market Street/)).toBeVisible();
});
