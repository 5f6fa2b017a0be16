import { changeEmailSchema } from '@awaybook/rules/schemas/account';
import { useChangeEmailMutation } from '../../services/account.service';
import { FormSheet } from '../form/FormSheet';
import { PasswordField } from '../form/PasswordField';
import { InputField } from '../form/InputField';
import { useForm } from '../form/useForm';
import { showToast } from '../ui/toast';

export function EmailSheet({ onClose }) {
  const [changeEmail] = useChangeEmailMutation();
  const form = useForm({
    schema: changeEmailSchema,
    initialValues: { email: '', password: '' },
    async onSubmit(input) {
      await changeEmail(input).unwrap();
      onClose();
      showToast('E-mail address changed');
    },
  });
  return (
    <FormSheet size="small" title="Change e-mail" submitLabel="Save" form={form} onClose={onClose}>
      <InputField
        name="email"
        label="New e-mail"
        kind="email"
        hint="You will sign in with this address, so check its spelling."
      />
      <PasswordField name="password" label="Password" />
    </FormSheet>
  );
}
