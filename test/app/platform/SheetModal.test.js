import { render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, Text } from 'react-native';
import { SheetModal } from '../../../src/platform/phone/SheetModal';

const questionOverForm = asking => (
  <SheetModal>
    {asking && (
      <SheetModal>
        <Text>Discard your changes?</Text>
      </SheetModal>
    )}
  </SheetModal>
);
const nativeModals = () => screen.UNSAFE_queryAllByType(Modal);

beforeEach(() => jest.useFakeTimers());

test.each([
  ['ios', 1],
  ['android', 2],
])('on %s a sheet over a sheet makes %i native modals', (system, count) => {
  const replaced = jest.replaceProperty(Platform, 'OS', system);
  render(questionOverForm(false));
  screen.rerender(questionOverForm(true));
  replaced.restore();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(nativeModals()).toHaveLength(count);
});

test('on iOS no native modal opens while another closes', () => {
  render(<SheetModal key="choice" />);
  screen.rerender(<SheetModal key="form" />);
  expect(nativeModals()).toHaveLength(0);
});

test('a sheet puts the keyboard away as it opens, and closes on Android’s Back', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const onClose = jest.fn();
  render(<SheetModal onClose={onClose} />);
  expect(dismiss).toHaveBeenCalledTimes(1);

  nativeModals()[0].props.onRequestClose({ nativeEvent: {} });
  expect(onClose.mock.calls).toEqual([[]]);
});
