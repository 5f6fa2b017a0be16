import { formatDate } from '@awaybook/rules/format';
import { earlier, later } from '@awaybook/rules/dates';
import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { usePlatform } from '../../platform/PlatformContext';
import { PickerButton } from './PickerButton';

export function DateInput({
  label,
  value,
  onChange,
  min,
  max,
  clearable,
  placeholder = 'Choose a date',
  ...props
}) {
  const { DatePicker } = usePlatform();
  const { today } = useMe();
  const [open, setOpen] = useState(false);

  function pick(date) {
    setOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerButton
        {...props}
        label={label}
        text={value && formatDate(value, today)}
        placeholder={placeholder}
        icon="calendar"
        aria-haspopup="dialog"
        onPress={() => setOpen(true)}
        onClear={clearable && (() => onChange(null))}
      />
      {open && (
        <DatePicker
          title={label}
          value={earlier(later(value || today, min), max)}
          today={today}
          min={min}
          max={max}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
