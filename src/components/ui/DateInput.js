import { formatDate } from '@awaybook/rules/format';
import { earlier, later, yearOf } from '@awaybook/rules/dates';
import { useState } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { usePlatform } from '../../platform/PlatformContext';
import { PickerButton } from './PickerButton';

// Dates often stand in pairs, so the icon gives way on the narrowest phones, and to a year.
const ICON_FROM_WIDTH = 350;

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
  const { width } = useLayout();
  const [open, setOpen] = useState(false);
  const showsYear = value && yearOf(value) !== yearOf(today);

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
        icon={width >= ICON_FROM_WIDTH && !showsYear && 'calendar'}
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
