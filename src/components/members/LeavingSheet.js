import { formatDate } from '@awaybook/rules/format';
import { leavingSchema } from '@awaybook/rules/schemas/members';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useSaveMemberMutation } from '../../services/members.service';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { useForm } from '../form/useForm';
import { useCheckedChange } from '../recounts/useCheckedChange';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const HAND_OVER =
  ' The people whom they approve then go to their team’s lead, or else to the admins.';

export function LeavingSheet({ member: { id, name, role, endDate: present }, onClose }) {
  const { today } = useMe();
  const change = useCheckedChange(useSaveMemberMutation());
  const save = async (endDate, options) => (await change({ id, endDate }, options)) && onClose();

  const [keepOn, keeping] = useAction(() => save(null, { done: 'Leaving date removed' }));
  const form = useForm({
    schema: leavingSchema,
    initialValues: { endDate: present },
    onSubmit: ({ endDate }) =>
      save(endDate, {
        done: 'Leaving date saved',
        question: {
          title: `Make ${formatDate(endDate, today)} the last day?`,
          message: `${name} loses access ${endDate < today ? 'at once' : 'when that day ends'}.${
            role === 'employee' ? '' : HAND_OVER
          }`,
          confirmLabel: 'Set the leaving date',
          danger: true,
        },
      }),
  });

  return (
    <FormSheet
      title="Leaving date"
      subtitle={name}
      form={form}
      submitLabel="Continue"
      footer={
        present && (
          <Button
            variant="secondary"
            title="Not leaving after all"
            busy={keeping}
            onPress={keepOn}
          />
        )
      }
      onClose={onClose}
    >
      <DateField name="endDate" label="Last day" />
      <Text tone="soft">
        Leave booked for after this day is cancelled, and that year’s allowance shrinks to their
        share. Their records stay.
      </Text>
    </FormSheet>
  );
}
