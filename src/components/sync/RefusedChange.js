import { isoWeekOf } from '@awaybook/rules/dates';
import { formatDate } from '@awaybook/rules/format';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useColleagueId } from '../../hooks/useColleagueId';
import { useMe } from '../../hooks/useMe';
import { applyAgain, discardChange, turnIntoDraft } from '../../store/queue/actions';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { timesheetRoute } from '../weeks/timesheetRoute';
import { EntryVersion } from './EntryVersion';

const DISCARD_QUESTION = {
  title: 'Discard your version?',
  message: 'The timesheet stays as it is, and your version cannot be brought back.',
  confirmLabel: 'Discard',
  danger: true,
};

/** The person's version of an entry beside the server's, until they choose. */
export function RefusedChange({ change }) {
  const { values, deletes, memberId, refusal } = change;
  const { today } = useMe();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  const [apply, applying] = useAction(() => dispatch(applyAgain(change)));
  const [discard] = useAction(() => dispatch(discardChange(change)), { ask: DISCARD_QUESTION });

  const colleagueId = useColleagueId(memberId);
  const openWeek = () =>
    navigation.navigate(...timesheetRoute(isoWeekOf(values.date), colleagueId));
  const [edit] = useAction(async () => {
    const draftId = await dispatch(turnIntoDraft(change, { ...values, memberId: colleagueId }));
    navigation.navigate('LogHours', { draftId, date: values.date, memberId: colleagueId });
  });

  return (
    <Section
      padded
      title={formatDate(values.date, today) + (colleagueId ? ', for a colleague' : '')}
      action={{ label: 'Open the week', onPress: openWeek }}
    >
      <Text variant="strong">{refusal.message}</Text>
      <Stack row gap="sm" align="stretch">
        <EntryVersion mine label="Your version" entry={deletes ? null : values} instead="Deleted" />
        <EntryVersion
          label="In the timesheet"
          entry={refusal.current}
          instead={refusal.conflict ? 'Deleted' : 'Not added'}
        />
      </Stack>
      <Stack row wrap gap="sm" justify="flex-end">
        <Button small title="Discard" variant="quiet" onPress={discard} />
        {!refusal.current && !deletes && (
          <Button small title="Edit" variant="secondary" onPress={edit} />
        )}
        <Button small title="Apply again" busy={applying} onPress={apply} />
      </Stack>
    </Section>
  );
}
