import { fireEvent, render, screen } from '@testing-library/react-native';
import { AmountField, Button } from '../../src/components/ui';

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
