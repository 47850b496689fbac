import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { parsePounds } from '../../domain/money/parse';
import { CodeBoxes } from '../../src/components/signIn/CodeBoxes';
import { AmountField, Button, Choice, Dropdown, TextField } from '../../src/components/ui';
import { DayPicker } from '../../src/components/ui/DayPicker';
import { MonthStepper } from '../../src/components/ui/MonthStepper';
import { onBothPlatforms } from './support/platforms';

const mockDevice = {
  hasDecimalComma: jest.fn(),
  keyboard: { AvoidingView: props => <View testID="above the keyboard" {...props} /> },
};

jest.mock('../../src/hooks/useRuntime', () => ({
  useNoteActivity: () => () => {},
  useDevice: () => mockDevice,
}));
jest.mock('../../src/hooks/useIdleLock', () => ({ useIsAboutToLock: () => false }));
jest.useFakeTimers();

test('a busy button ignores presses until it is done', () => {
  const onPress = jest.fn();
  const press = () => fireEvent.press(screen.getByRole('button', { name: 'Pay' }));
  render(<Button label="Pay" busy onPress={onPress} />);
  press();
  expect(onPress).not.toHaveBeenCalled();

  screen.rerender(<Button label="Pay" onPress={onPress} />);
  press();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['£36,500', '36,500'],
  [' £ 6.50', '6.50'],
  ['£5 £6', '5 £6'],
])('an amount entered as "%s" is kept as "%s"', (typed, kept) => {
  const onChange = jest.fn();
  render(<AmountField label="Amount" value="" onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText('Amount'), typed);
  expect(onChange).toHaveBeenCalledWith(kept);
});

// Four whole weeks, a leap day, and six weeks from a Sunday with the clocks going forward.
test.each([
  ['2027-02', 'Feb 2027', 28],
  ['2028-02', 'Feb 2028', 29],
  ['2026-03', 'Mar 2026', 31],
])('the calendar has each day of %s, and offers only those allowed', (month, name, days) => {
  const [earliest, value, latest] = [10, 11, 12].map(day => `${month}-${day}`);
  render(<DayPicker {...{ earliest, value, latest }} onChange={jest.fn()} />);
  const labels = state =>
    screen.getAllByRole('radio', state).map(day => day.props.accessibilityLabel);
  expect(labels()).toEqual(Array.from({ length: days }, (_, n) => `${n + 1} ${name}`));
  expect(labels({ disabled: false })).toEqual([10, 11, 12].map(day => `${day} ${name}`));
  expect(labels({ checked: true })).toEqual([`11 ${name}`]);
  expect(screen.getAllByRole('button', { disabled: true })).toHaveLength(2);
});

onBothPlatforms(() => {
  test.each([
    ['button', props => <Button label="Go" onPress={jest.fn()} {...props} />],
    ['switch', props => <Choice role="switch" label="Go" checked onPress={jest.fn()} {...props} />],
  ])('a %s that is no longer disabled tells its view so', (role, Control) => {
    render(<Control disabled />);
    expect(screen.getByRole(role).props.accessibilityState.disabled).toBe(true);
    screen.rerender(<Control />);
    expect(screen.getByRole(role).props.accessibilityState.disabled).toBe(false);
  });

  function Amount() {
    const [value, setValue] = useState('');
    return <AmountField label="Amount" value={value} onChange={setValue} />;
  }

  const ABOUT_COMMAS = { problem: expect.stringContaining('commas only for thousands') };

  // Each piece is one key or one paste.
  test.each([
    ['comma', [...'3,80'], { pence: 380 }],
    ['comma', [...',5'], { pence: 50 }],
    ['comma', ['1,500', ...',25'], { pence: 150_025 }],
    ['comma', ['1,50', '0'], { pence: 150_000 }],
    ['comma', [...'3,805'], { problem: expect.stringContaining('no more than two digits') }],
    ['comma', ['3,80'], ABOUT_COMMAS],
    ['full stop', ['3,80'], ABOUT_COMMAS],
    ['full stop', [...'1,500'], { pence: 150_000 }],
    ['full stop', ['1,500'], { pence: 150_000 }],
  ])('where pence follow a %s, an amount is entered as %j', (mark, pieces, parsed) => {
    mockDevice.hasDecimalComma.mockReturnValue(mark === 'comma');
    render(<Amount />);
    const box = () => screen.getByLabelText('Amount');
    for (const piece of pieces) fireEvent.changeText(box(), box().props.value + piece);
    expect(parsePounds(box().props.value)).toEqual(parsed);
  });

  test.each([
    ['a comma typed among the digits', ['380', '3,80'], '3.80'],
    ['keys pressed faster than the box redraws', ['3', '3,', '3,8', '3,80'], '3.80'],
    ['a digit deleted from a pasted amount', ['11,500', '1,500'], '1,500'],
  ])('a decimal-comma pad copes with %s', (_how, edits, shown) => {
    mockDevice.hasDecimalComma.mockReturnValue(true);
    render(<Amount />);
    for (const edit of edits) fireEvent.changeText(screen.getByLabelText('Amount'), edit);
    expect(screen.getByLabelText('Amount').props.value).toBe(shown);
  });

  test('a long answer starts several lines tall, and a single line has no line height', () => {
    const field = props => <TextField label="Words" value="" onChange={jest.fn()} {...props} />;
    render(field({ multiline: true, minLines: 5 }));
    expect(screen.getByLabelText('Words')).toHaveStyle({ lineHeight: 22, minHeight: 5 * 22 + 24 });
    screen.rerender(field());
    expect(screen.getByLabelText('Words')).toHaveStyle({ fontSize: 16, minHeight: 48 });
    expect(screen.getByLabelText('Words')).not.toHaveStyle({ lineHeight: 22 });
  });

  test('the code boxes keep a caret, which Paste needs, and draw it with no colour', () => {
    render(<CodeBoxes value="" onChange={jest.fn()} />);
    const { caretHidden, selectionColor } = screen.getByLabelText('6-digit code').props;
    expect([caretHidden, selectionColor]).toEqual([undefined, '#ffffff00']);
  });

  test('a dropdown is a button, and opens a screenful of its list above the keyboard', () => {
    const options = Array.from({ length: 250 }, (_, n) => ({ value: `${n}`, label: `Land ${n}` }));
    const onChange = jest.fn();
    render(
      <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
        <Dropdown label="Country" options={options} value="7" onChange={onChange} />
      </SafeAreaInsetsContext>,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Country: Land 7' }));
    expect(within(screen.getByTestId('above the keyboard')).getAllByRole('radio')).toHaveLength(10);

    fireEvent.changeText(screen.getByLabelText('Search'), '249');
    fireEvent.press(screen.getByRole('radio'));
    expect(onChange).toHaveBeenCalledWith('249');
    expect(screen.queryByLabelText('Search')).toBeNull();
  });

  test('the month stepper says the month that it steps to', () => {
    render(<MonthStepper month="2026-12" allows={() => true} onChange={jest.fn()} />);
    fireEvent.press(screen.getByRole('button', { name: 'Next month' }));
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('January 2027');
  });
});
