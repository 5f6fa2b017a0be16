import { accountSchema } from '@awaybook/rules/schemas/account';
import { useEditAccountMutation } from '../../services/account.service';
import { FormSheet } from '../form/FormSheet';
import { InputField } from '../form/InputField';
import { useForm } from '../form/useForm';
import { showToast } from '../ui/toast';

export function NameSheet({ account, onClose }) {
  const [editAccount] = useEditAccountMutation();
  const form = useForm({
    schema: accountSchema,
    initialValues: { name: account.name },
    async onSubmit(input) {
      await editAccount(input).unwrap();
      onClose();
      showToast('Name changed');
    },
  });
  return (
    <FormSheet size="small" title="Change name" submitLabel="Save" form={form} onClose={onClose}>
      <InputField name="name" label="Name" kind="name" hint="As your colleagues know you." />
    </FormSheet>
  );
}
