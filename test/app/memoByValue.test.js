import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { memoByValue } from '../../src/utils/memoByValue';

const draw = jest.fn(({ entry, onPress }) => <Text onPress={onPress}>{entry.start}</Text>);
const Entry = memoByValue(draw);

beforeEach(() => draw.mockClear());

test('equal values draw nothing again, yet a press reaches the latest handler', () => {
  const [first, latest] = [jest.fn(), jest.fn()];
  render(<Entry entry={{ start: '06:00' }} onPress={first} />);
  screen.rerender(<Entry entry={{ start: '06:00' }} onPress={latest} />);
  fireEvent.press(screen.getByText('06:00'));

  expect(draw).toHaveBeenCalledTimes(1);
  expect(first).not.toHaveBeenCalled();
  expect(latest).toHaveBeenCalledTimes(1);
});

test('a changed value is drawn, and so is a handler that has been taken away', () => {
  render(<Entry entry={{ start: '06:00' }} onPress={jest.fn()} />);
  screen.rerender(<Entry entry={{ start: '07:00' }} onPress={jest.fn()} />);
  expect(screen.getByText('07:00').props.onPress).toBeDefined();

  screen.rerender(<Entry entry={{ start: '07:00' }} />);
  expect(screen.getByText('07:00').props.onPress).toBeUndefined();
});
