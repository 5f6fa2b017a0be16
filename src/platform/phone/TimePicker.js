import { format } from 'date-fns/format';
import { useState } from 'react';
import { PickerButton } from '../../components/ui/PickerButton';
import { SystemPicker } from './SystemPicker';

// Any date will do on which no clocks change; today might skip the hour that is wanted.
const asMoment = time => new Date(2024, 0, 15, ...time.split(':').map(Number));

/** A 24-hour time, chosen with the phone's own picker. */
export function TimePicker({
  label,
  value,
  onChange,
  clearable,
  placeholder = 'Not set',
  ...props
}) {
  const [picking, setPicking] = useState(false);

  function pick(moment) {
    setPicking(false);
    onChange(format(moment, 'HH:mm'));
  }

  return (
    <>
      <PickerButton
        {...props}
        label={label}
        text={value}
        placeholder={placeholder}
        icon="clock"
        onPress={() => setPicking(true)}
        onClear={clearable && (() => onChange(null))}
      />
      {picking && (
        <SystemPicker
          title={label}
          options={{ mode: 'time', value: asMoment(value || '09:00') }}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
