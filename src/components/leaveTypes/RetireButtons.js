import { useAction } from '../../hooks/useAction';
import {
  useSaveLeaveTypeMutation,
  useDeleteLeaveTypeMutation,
} from '../../services/leaveTypes.service';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Archives a type, or deletes one that has never been used. */
export function RetireButtons({ type: { id, name, used }, onDone }) {
  const [changeType] = useSaveLeaveTypeMutation();
  const [deleteType] = useDeleteLeaveTypeMutation();
  const [archive, archiving] = useAction(
    () => changeType({ id, archived: true }).unwrap().then(onDone),
    { done: `${name} archived` },
  );
  const [remove, removing] = useAction(() => deleteType(id).unwrap().then(onDone), {
    ask: {
      title: `Delete ${name}?`,
      message: 'Nobody has used it. Its allowances go with it.',
      confirmLabel: 'Delete type',
      danger: true,
    },
    done: `${name} deleted`,
  });

  return (
    <Stack gap="sm">
      <Stack row wrap gap="sm">
        <Button
          small
          variant="secondary"
          icon="archive"
          title="Archive"
          busy={archiving}
          onPress={archive}
        />
        {!used && (
          <Button
            small
            variant="danger"
            icon="trash-2"
            title="Delete"
            busy={removing}
            onPress={remove}
          />
        )}
      </Stack>
      <Text variant="caption">
        {used && 'This type has been used, so it cannot be deleted or counted another way. '}An
        archived type takes no new requests. Its history stays.
      </Text>
    </Stack>
  );
}
