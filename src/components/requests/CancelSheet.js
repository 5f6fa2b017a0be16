import { describeDates } from '@awaybook/rules/requests/wording';
import { stepSchema } from '@awaybook/rules/schemas/requests';
import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { useCancelRequestMutation } from '../../services/requests.service';
import { FormSheet } from '../form/FormSheet';
import { InputField } from '../form/InputField';
import { useForm } from '../form/useForm';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';
import { cancelWords } from './cancelWords';

export function CancelSheet({ request: latest, onClose }) {
  // A decision that arrives while this is open must not change what its button does.
  const [request] = useState(latest);
  const me = useMe();
  const [cancel] = useCancelRequestMutation();
  const words = cancelWords(request, me);
  const form = useForm({
    schema: stepSchema,
    initialValues: { comment: '' },
    async onSubmit({ comment }) {
      await cancel({ request, comment }).unwrap();
      showToast(words.done);
      onClose();
    },
  });
  return (
    <FormSheet
      danger
      size="small"
      form={form}
      title={words.title}
      subtitle={`${request.leaveTypeName} · ${describeDates(request, me.today)}`}
      submitLabel={words.title}
      cancelLabel="Keep it"
      onClose={onClose}
    >
      <Text tone="soft">
        {words.subtitle}
        {request.replacedBy && ' The new dates that are waiting will be cancelled with it.'}
      </Text>
      <InputField name="comment" label="Comment (optional)" multiline />
    </FormSheet>
  );
}
