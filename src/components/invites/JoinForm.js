import { inviteCodeSchema } from '@awaybook/rules/schemas/invites';
import { useMe } from '../../hooks/useMe';
import { Form } from '../form/Form';
import { FormError } from '../form/FormError';
import { SubmitButton } from '../form/SubmitButton';
import { InputField } from '../form/InputField';
import { useForm } from '../form/useForm';
import { useJoin } from './useJoin';

export function JoinForm() {
  const { user } = useMe();
  const form = useForm({
    schema: inviteCodeSchema,
    initialValues: { code: '' },
    onSubmit: useJoin(),
  });
  return (
    <Form form={form}>
      <InputField
        name="code"
        label="Invitation code"
        kind="code"
        autoCapitalize="characters"
        hint={`It is in the e-mail from your organization. If you have none, ask an admin to invite ${user.email}.`}
      />
      <FormError />
      <SubmitButton title="Join organization" />
    </Form>
  );
}
