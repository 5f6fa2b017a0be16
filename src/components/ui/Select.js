import { useState } from 'react';
import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';
import { PickerButton } from './PickerButton';

/** `compact` draws it as a chip, for filters, whose `text` may shorten the chosen label. */
export function Select({
  label,
  options,
  value,
  onChange,
  compact,
  placeholder = compact ? label : 'Choose',
  text,
  ...props
}) {
  const [open, setOpen] = useState(null);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? placeholder;
  const opener = {
    ...props,
    color: chosen?.color,
    'aria-haspopup': 'dialog',
    onPress: event => setOpen({ anchor: event?.currentTarget }),
  };
  return (
    <>
      {compact ? (
        <Chip
          {...opener}
          label={text ?? shown}
          aria-label={`${label}: ${shown}`}
          trailingIcon="chevron-down"
        />
      ) : (
        <PickerButton
          {...opener}
          label={label}
          text={chosen?.label}
          placeholder={placeholder}
          icon="chevron-down"
        />
      )}
      {open && (
        <OptionSheet
          anchor={open.anchor}
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
