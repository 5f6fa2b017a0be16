import { organizationSchema } from '@awaybook/rules/schemas/organization';
import { useCreateOrganizationMutation } from '../../services/organization.service';
import { Form } from '../form/Form';
import { FormError } from '../form/FormError';
import { SubmitButton } from '../form/SubmitButton';
import { InputField } from '../form/InputField';
import { useForm } from '../form/useForm';
import { TimeZoneField } from './TimeZoneField';
import { WorkWeekFields } from './WorkWeekFields';

export function CreateOrganizationForm({ zones }) {
  const [create] = useCreateOrganizationMutation();
  const form = useForm({
    schema: organizationSchema,
    initialValues: { name: '', timeZone: zones.device, workDays: [1, 2, 3, 4, 5], dailyHours: 8 },
    onSubmit: organization => create(organization).unwrap(),
  });
  return (
    <Form form={form}>
      <InputField
        name="name"
        label="Organization name"
        autoComplete="organization"
        autoCapitalize="words"
      />
      <TimeZoneField zones={zones} />
      <WorkWeekFields />
      <FormError />
      <SubmitButton title="Create organization" />
    </Form>
  );
}
