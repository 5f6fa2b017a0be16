import { formatPeople } from '@awaybook/rules/format';
import { moveMembersSchema } from '@awaybook/rules/schemas/members';
import { StyleSheet } from 'react-native';
import { useMoveMembersMutation } from '../../services/members.service';
import { FormSheet } from '../form/FormSheet';
import { useForm } from '../form/useForm';
import { useCheckedChange } from '../recounts/useCheckedChange';
import { Stack } from '../ui/Stack';
import { MemberChecklist } from './MemberChecklist';
import { MemberFinder } from './MemberFinder';

const NAME_FIELDS = { teamId: 'team', holidayCalendarId: 'holidayCalendar' };

/** Moves the people ticked `to` a team or a holiday calendar. `field` says which of the two. */
export function MoveMembersSheet({ field, to, onClose, ...sheet }) {
  const move = useCheckedChange(useMoveMembersMutation());
  const count = ({ memberIds }) => formatPeople(memberIds.length);
  const form = useForm({
    schema: moveMembersSchema,
    initialValues: { memberIds: [], [field]: to.id },
    onSubmit: async change =>
      (await move(change, { done: `${count(change)} added to ${to.name}` })) && onClose(),
  });

  return (
    <FormSheet
      {...sheet}
      title={`Add people to ${to.name}`}
      form={form}
      submitLabel={form.dirty ? `Add ${count(form.values)}` : 'Add'}
      onClose={onClose}
    >
      <Stack gap="md" style={styles.steady}>
        <MemberFinder>
          {filter => (
            <MemberChecklist
              filter={filter}
              value={form.values.memberIds}
              onChange={ids => form.setFieldValue('memberIds', ids)}
              isSettled={member => member[field] === to.id}
              noteOf={member => member[NAME_FIELDS[field]]}
            />
          )}
        </MemberFinder>
      </Stack>
    </FormSheet>
  );
}

// So that the sheet does not collapse under the search box with each letter typed.
const styles = StyleSheet.create({ steady: { minHeight: 400 } });
