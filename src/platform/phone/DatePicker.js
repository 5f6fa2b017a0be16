import { toLocalNoon } from '@awaybook/rules/format';
import { deviceDate } from '../../utils/deviceDate';
import { SystemPicker } from './SystemPicker';

const bound = date => (date ? toLocalNoon(date) : undefined);

/** Open while mounted. It ends with `onPick(date)` or `onClose()`. */
export function DatePicker({ title, value, min, max, onPick, onClose }) {
  const options = {
    mode: 'date',
    value: toLocalNoon(value),
    minimumDate: bound(min),
    maximumDate: bound(max),
  };
  return (
    <SystemPicker
      title={title}
      options={options}
      onPick={moment => onPick(deviceDate(moment))}
      onClose={onClose}
    />
  );
}
