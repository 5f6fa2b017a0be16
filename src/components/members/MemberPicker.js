import { useState } from 'react';
import { useGetMemberQuery } from '../../services/members.service';
import { Chip } from '../ui/Chip';
import { PickerButton } from '../ui/PickerButton';
import { MemberOptions } from './MemberOptions';

/** Chooses one person among any number. `compact` draws it as a chip, for filters. */
export function MemberPicker({
  label,
  value,
  onChange,
  role,
  scope,
  excludeIds,
  noneLabel,
  placeholder = 'Choose someone',
  compact,
  ...props
}) {
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState(null);
  const pickedName = value && picked?.value === value ? picked.label : undefined;
  const { currentData: member } = useGetMemberQuery(value, { skip: !value || Boolean(pickedName) });
  const text = value ? pickedName ?? member?.name ?? '…' : noneLabel;
  const opener = { ...props, 'aria-haspopup': 'dialog', onPress: () => setOpen(true) };

  function choose(id, option) {
    setPicked(option);
    onChange(id, option);
  }

  return (
    <>
      {compact ? (
        <Chip
          {...opener}
          label={text ?? placeholder}
          aria-label={`${label}: ${text ?? placeholder}`}
          trailingIcon="chevron-down"
        />
      ) : (
        <PickerButton
          {...opener}
          label={label}
          text={text}
          placeholder={placeholder}
          icon="chevron-down"
        />
      )}
      {open && (
        <MemberOptions
          title={label}
          value={value}
          role={role}
          scope={scope}
          excludeIds={excludeIds}
          noneLabel={noneLabel}
          onChange={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
