import { isoWeekOf } from '@awaybook/rules/dates';
import { formatDate } from '@awaybook/rules/format';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useMe } from '../../hooks/useMe';
import { applyAgain, discardChange } from '../../store/queue/actions';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { timesheetRoute } from '../weeks/timesheetRoute';
import { EntryVersion } from './EntryVersion';

const DISCARD_QUESTION = {
  title: 'Discard your version?',
  message: 'The timesheet stays as it is, and your version can’t be brought back.',
  confirmLabel: 'Discard',
  danger: true,
};

/** The person's version of an entry beside the server's, until they choose. */
export function RefusedChange({ change }) {
  const { values, deletes, memberId, refusal } = change;
  const { member, today } = useMe();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();

  const [apply, applying] = useAction(() => dispatch(applyAgain(change)));
  const [discard] = useAction(async () => {
    if (await confirm(DISCARD_QUESTION)) await dispatch(discardChange(change));
  });

  const own = memberId === member.id;
  const week = isoWeekOf(values.date);
  const openWeek = () => navigation.navigate(...timesheetRoute(week, own ? null : memberId));

  return (
    <Group
      padded
      title={formatDate(values.date, today) + (own ? '' : ', for a colleague')}
      action={{ label: 'Open the week', onPress: openWeek }}
    >
      <Text variant="strong">{refusal.message}</Text>
      <Stack row gap="sm" align="stretch">
        <EntryVersion mine label="Your version" entry={deletes ? null : values} instead="Deleted" />
        <EntryVersion label="In the timesheet" entry={refusal.current} instead="Not there" />
      </Stack>
      <Stack row wrap gap="sm" justify="flex-end">
        <Button title="Discard mine" variant="secondary" onPress={discard} />
        <Button title="Apply again" busy={applying} onPress={apply} />
      </Stack>
    </Group>
  );
}
