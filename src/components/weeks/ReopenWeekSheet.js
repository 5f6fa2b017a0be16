import { formatWeek } from '@awaybook/rules/format';
import { reopenWeekSchema } from '@awaybook/rules/schemas/hours';
import { useMe } from '../../hooks/useMe';
import { useReopenWeekMutation } from '../../services/weeks.service';
import { FormSheet } from '../form/FormSheet';
import { InputField } from '../form/InputField';
import { useForm } from '../form/useForm';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';

export function ReopenWeekSheet({ week: { isoWeek, memberId, version }, onClose }) {
  const { today, alone } = useMe();
  const [reopen] = useReopenWeekMutation();
  const form = useForm({
    schema: reopenWeekSchema,
    // Someone who works alone has nobody to explain it to.
    initialValues: { memberId, version, comment: alone ? 'To change an entry' : '' },
    async onSubmit(input) {
      await reopen({ isoWeek, ...input }).unwrap();
      onClose();
      showToast('Week reopened');
    },
  });
  return (
    <FormSheet
      title="Reopen this week?"
      subtitle={formatWeek(isoWeek, today)}
      form={form}
      submitLabel="Reopen"
      onClose={onClose}
    >
      <Text tone="soft">Its entries can be changed again, and it has to be submitted afresh.</Text>
      <InputField
        name="comment"
        label="Comment"
        hint="Say why. It stays in the history."
        multiline
      />
    </FormSheet>
  );
}
