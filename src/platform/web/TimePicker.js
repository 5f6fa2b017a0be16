import { useState } from 'react';
import { IconAction } from '../../components/ui/IconAction';
import { Input } from '../../components/ui/Input';
import { useTypedText } from '../../hooks/useTypedText';
import { memoByValue } from '../../utils/memoByValue';
import { parseTime } from '../../utils/typedValues';
import { TimeSheet } from './TimeSheet';

// Text that is no time goes to the form as it is, so that the schema can say what to do.
const parse = text => parseTime(text) ?? (text.trim() || null);
const format = value => value ?? '';

/** A 24-hour time, typed ("830") or picked. */
export const TimePicker = memoByValue(function TimePicker({
  label,
  value,
  onChange,
  clearable,
  ...props
}) {
  const [picking, setPicking] = useState(false);
  const text = useTypedText({ value, onChange, parse, format });
  return (
    <>
      <Input
        {...props}
        {...text}
        label={label}
        placeholder={props.placeholder ?? (clearable ? 'Not set' : '--:--')}
        inputMode="numeric"
        autoComplete="off"
        selectTextOnFocus
        after={
          <IconAction
            icon="clock"
            size={18}
            label={`Pick a time for ${label}`}
            disabled={props.disabled}
            onPress={() => setPicking(true)}
          />
        }
      />
      {picking && (
        <TimeSheet
          title={label}
          value={value}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
});
