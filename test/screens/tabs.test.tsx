import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { replaceScreens } from '../../src/navigation/replaceScreens';
import { homeWith, TIMBER } from './support/home';
import { pass, renderApp } from './support/renderApp';
import { press } from './support/thread';

const answers = {
  getHome: () => homeWith(),
  listTransactions: () => ({ items: [TIMBER], next: null }),
  listBranches: () => ({ version: 'v1', branches: [], calendar: { closures: [], holidays: {} } }),
};

const searchField = () => screen.getByLabelText('Search transactions');

async function goTo(...tabs) {
  for (const tab of tabs) await press(tab, 'tab');
}

async function searchFor(words) {
  await goTo('Transactions');
  fireEvent.changeText(searchField(), words);
  await pass(1000);
}

test('a tab keeps what was typed, through other tabs and a task that replaces its screens', async () => {
  await renderApp({ answers });
  await searchFor('oak');
  await goTo('Help', 'Home', 'Transactions');
  expect(searchField()).toHaveDisplayValue('oak');

  await goTo('Pay');
  act(() => replaceScreens(({ name }) => name === 'Pay', ['Notices', undefined]));
  await press('Back');
  expect(searchField()).toHaveDisplayValue('oak');
});

test('"See all" shows all, though the tab was left with a search', async () => {
  const home = homeWith();
  home.current.recent = [TIMBER];
  await renderApp({ answers: { ...answers, getHome: () => home } });
  await searchFor('oak');
  await goTo('Home');
  await press('See all');
  expect(searchField()).toHaveDisplayValue('');
  await press('Back');
  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});

test('a hidden tab reads nothing, and catches up when it is shown', async () => {
  const app = await renderApp({ answers });
  await goTo('Transactions', 'Home', 'Transactions', 'Home');
  await app.emit('changes', { account: 1 });
  expect(app.callsTo('listTransactions')).toHaveLength(1);
  await goTo('Transactions');
  expect(app.callsTo('listTransactions')).toHaveLength(2);
});

test('Home is kept current behind another tab', async () => {
  const app = await renderApp({ answers });
  await goTo('More');
  await app.emit('changes', { account: 1 });
  expect(app.callsTo('getHome')).toHaveLength(2);
});

test('Help checks the branch directory each time that it is shown', async () => {
  const app = await renderApp({ answers });
  await goTo('Help', 'Home');
  const checks = app.callsTo('listBranches').length;
  await goTo('Help');
  expect(app.callsTo('listBranches')).toHaveLength(checks + 1);
});

test('a hidden tab gives up the keyboard, and announces nothing', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const app = await renderApp({ answers });
  await searchFor('oak');
  dismiss.mockClear();
  await goTo('Home');
  expect(dismiss).toHaveBeenCalled();

  AccessibilityInfo.announceForAccessibility.mockClear();
  await app.emit('network', false);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

test('the home bar is cleared once: by the tab bar, or else by the screen', async () => {
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  const insets = { top: 47, right: 0, bottom: 34, left: 0 };
  await renderApp({ answers, device: { safeArea: { frame, insets } } });
  expect(screen.root.find(({ props }) => props.role === 'tablist').props.style).toContainEqual({
    paddingBottom: 34,
  });
  expect(screen.getByTestId('Home-foot')).toHaveStyle({ paddingBottom: 0 });
  await goTo('Pay');
  expect(screen.getByTestId('Pay-foot')).toHaveStyle({ paddingBottom: 34 });
});
