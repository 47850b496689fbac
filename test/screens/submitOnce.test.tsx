import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import * as v from 'valibot';
import { SECOND } from '../../domain/time/clock';
import { Button } from '../../src/components/ui';
import { useAction } from '../../src/hooks/useAction';
import { useForm } from '../../src/hooks/useForm';
import { DOUBLE_TAP } from '../../src/hooks/useSingleTap';
import { sleep } from '../../src/services/drain';
import { createQueryClient } from '../../src/services/queries';
import { pass } from './support/renderApp';

const mockQueries = createQueryClient();

jest.mock('../../src/hooks/useRuntime', () => ({
  useNoteActivity: () => () => {},
  useRuntime: () => ({ queries: mockQueries }),
}));

afterEach(() => pass(SECOND));

function touch(name) {
  const button = screen.getByRole('button', { name });
  fireEvent(button, 'pressIn');
  fireEvent.press(button);
}

test('a button takes one of two taps, even before it is drawn again, and then a later one', async () => {
  const onPress = jest.fn();
  render(<Button label="Pay" onPress={onPress} />);
  await pass(SECOND);
  act(() => {
    touch('Pay');
    touch('Pay');
  });
  await pass(80);
  touch('Pay');
  expect(onPress).toHaveBeenCalledTimes(1);
  await pass(DOUBLE_TAP);
  touch('Pay');
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('the second tap does not press a button that has appeared under the finger', async () => {
  const submit = jest.fn();
  render(<Button key="next" label="Next" onPress={jest.fn()} />, { wrapper: View });
  await pass(SECOND);
  touch('Next');
  // The next step is slow to draw: the clock moves on, but no timer gets to run.
  jest.setSystemTime(Date.now() + SECOND);
  screen.rerender(<Button key="submit" label="Submit" onPress={submit} />);
  await pass(80);
  touch('Submit');
  expect(submit).not.toHaveBeenCalled();
  await pass(DOUBLE_TAP);
  touch('Submit');
  expect(submit).toHaveBeenCalledTimes(1);
});

test.each([
  ['while the first waits for its answer', 5 * SECOND, SECOND],
  ['just after a fast answer', 10, 80],
])('a form ignores a second submit %s', async (_, answerMs, gapMs) => {
  const onSubmit = jest.fn(() => sleep(answerMs));
  const { result } = renderHook(() =>
    useForm({ schema: v.object({}), initialValues: {}, onSubmit }),
  );
  for (const wait of [gapMs, 10 * SECOND]) {
    act(result.current.submit);
    await pass(wait);
  }
  expect(onSubmit).toHaveBeenCalledTimes(1);
  act(result.current.submit);
  await pass(answerMs);
  expect(onSubmit).toHaveBeenCalledTimes(2);
});

test('an action that is under way is shared, and a different one is not', async () => {
  const service = jest.fn((_runtime, { code }) => sleep(SECOND).then(() => code));
  const wrapper = props => <QueryClientProvider client={mockQueries} {...props} />;
  const { result } = renderHook(() => useAction(service), { wrapper });
  const answers = Promise.all(['1', '1', '2'].map(code => result.current.mutateAsync({ code })));
  await pass(2 * SECOND);
  expect(await answers).toEqual(['1', '1', '2']);
  expect(service).toHaveBeenCalledTimes(2);
});
