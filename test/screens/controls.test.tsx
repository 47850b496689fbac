import { fireEvent, render, screen } from '@testing-library/react-native';
import { AmountField, Button } from '../../src/components/ui';
import { DayPicker } from '../../src/components/ui/DayPicker';

jest.mock('../../src/hooks/useRuntime', () => ({ useNoteActivity: () => () => {} }));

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
