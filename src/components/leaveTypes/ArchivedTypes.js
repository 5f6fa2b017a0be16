import { useAction } from '../../hooks/useAction';
import { useSaveLeaveTypeMutation } from '../../services/leaveTypes.service';
import { Button } from '../ui/Button';
import { Dot } from '../ui/Dot';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';

function RestoreButton({ type: { id, name } }) {
  const [changeType] = useSaveLeaveTypeMutation();
  const [restore, busy] = useAction(() => changeType({ id, archived: false }).unwrap(), {
    done: `${name} restored`,
  });
  return (
    <Button
      small
      variant="quiet"
      title="Restore"
      label={`Restore ${name}`}
      busy={busy}
      onPress={restore}
    />
  );
}

export function ArchivedTypes({ types }) {
  if (types.length === 0) return null;
  return (
    <Section title="Archived" note="These take no new requests. Their history stays.">
      {types.map(type => (
        <ListItem
          key={type.id}
          left={<Dot color={type.color} />}
          title={type.name}
          actions={<RestoreButton type={type} />}
        />
      ))}
    </Section>
  );
}
