import { turnDownSchema } from '@awaybook/rules/schemas/approvals';
import { useMe } from '../../hooks/useMe';
import { FormSheet } from '../form/FormSheet';
import { InputField } from '../form/InputField';
import { useForm } from '../form/useForm';
import { showToast } from '../ui/toast';
import { DECISION_WORDS, whenOf } from './itemWords';
import { useDecide } from './useDecide';

const TITLES = {
  leave: 'Reject this request?',
  week: 'Reject this week?',
  cancellation: 'Reject this cancellation?',
  giveBack: 'Keep these days as leave?',
};

export function RejectSheet({ item, onRejected, onClose }) {
  const { today } = useMe();
  const decide = useDecide();
  const words = DECISION_WORDS[item.kind];
  const form = useForm({
    schema: turnDownSchema,
    initialValues: { comment: '' },
    async onSubmit({ comment }) {
      await decide(item, { accept: false, comment });
      onClose();
      onRejected();
      showToast(words.rejected);
    },
  });
  return (
    <FormSheet
      title={TITLES[item.kind]}
      subtitle={`${item.memberName} · ${whenOf(item, today)}`}
      form={form}
      submitLabel={words.no}
      danger
      onClose={onClose}
    >
      <InputField name="comment" label="Comment" hint="They will see this." multiline autoFocus />
    </FormSheet>
  );
}
