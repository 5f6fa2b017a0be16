import { useState } from 'react';
import { useGetMemberQuery } from '../../services/members.service';
import { asField } from '../form/asField';
import { PickerButton } from '../ui/PickerButton';
import { MemberOptions } from './MemberOptions';

/** Chooses one person among any number, or nobody, which reads as `noneLabel`. */
function MemberPicker({ label, value, onChange, role, excludeId, noneLabel, ...props }) {
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState(null);
  const pickedName = value && picked?.value === value ? picked.label : undefined;
  const { currentData: member } = useGetMemberQuery(value, { skip: !value || Boolean(pickedName) });

  function choose(id, option) {
    setPicked(option);
    onChange(id);
  }

  return (
    <>
      <PickerButton
        {...props}
        label={label}
        text={value ? pickedName ?? member?.name ?? '…' : noneLabel}
        icon="chevron-down"
        aria-haspopup="dialog"
        onPress={() => setOpen(true)}
      />
      {open && (
        <MemberOptions
          title={label}
          value={value}
          role={role}
          excludeId={excludeId}
          noneLabel={noneLabel}
          onChange={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export const MemberField = asField(MemberPicker);
