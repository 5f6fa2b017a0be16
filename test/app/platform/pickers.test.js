import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../../../src/platform/phone/DatePicker';
import { SheetModal } from '../../../src/platform/phone/SheetModal';
import { TimePicker } from '../../../src/platform/phone/TimePicker';
import { PlatformContext } from '../../../src/platform/PlatformContext';

const wrapper = ({ children }) => (
  <PlatformContext value={{ SheetModal }}>{children}</PlatformContext>
);
const press = name => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => jest.useFakeTimers());

describe('on iOS', () => {
  /** Sends the event of the native control through the library's own component. */
  function turnTo(moment) {
    const control = screen.UNSAFE_getByType('RNDateTimePicker');
    fireEvent(control, 'change', { nativeEvent: { timestamp: moment.getTime() } });
  }

  test('a date is taken on Done, as the date that the device shows', () => {
    const onPick = jest.fn();
    render(<DatePicker title="Date" value="2027-04-16" onPick={onPick} />, { wrapper });
    turnTo(new Date(2027, 3, 20, 0, 5));
    expect(onPick).not.toHaveBeenCalled();
    press('Done');
    expect(onPick).toHaveBeenCalledWith('2027-04-20');
  });

  test('a time comes back on the 24-hour clock', () => {
    const onChange = jest.fn();
    render(<TimePicker label="End" value="16:30" onChange={onChange} />, { wrapper });
    press('End: 16:30');
    turnTo(new Date(2024, 0, 15, 22, 5));
    press('Done');
    expect(onChange).toHaveBeenCalledWith('22:05');
  });
});

describe('on Android', () => {
  let open;
  let system;
  beforeEach(() => {
    system = jest.replaceProperty(Platform, 'OS', 'android');
    open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  });
  afterEach(() => {
    system.restore();
    open.mockRestore();
  });

  test('the system’s date dialog opens once, within its bounds', () => {
    const onPick = jest.fn();
    render(<DatePicker value="2027-04-16" min="2027-04-10" />);
    screen.rerender(<DatePicker value="2027-04-16" min="2027-04-10" onPick={onPick} />);
    expect(open).toHaveBeenCalledTimes(1);

    const [dialog] = open.mock.lastCall;
    expect(dialog).toMatchObject({
      mode: 'date',
      value: new Date(2027, 3, 16, 12),
      minimumDate: new Date(2027, 3, 10, 12),
    });
    dialog.onValueChange({}, new Date(2027, 3, 20, 23, 55));
    expect(onPick).toHaveBeenCalledWith('2027-04-20');
  });

  test('a dismissed time dialog changes nothing, and can be opened again', () => {
    const onChange = jest.fn();
    render(<TimePicker label="End" value={null} onChange={onChange} />);
    press('End: Not set');
    act(() => open.mock.lastCall[0].onDismiss());
    press('End: Not set');
    expect(open).toHaveBeenCalledTimes(2);
    expect(open.mock.lastCall[0]).toMatchObject({ mode: 'time', is24Hour: true });
    expect(onChange).not.toHaveBeenCalled();
  });
});
