import { organizationChangesSchema } from '@awaybook/rules/schemas/organization';
import { useChangeOrganizationMutation } from '../../services/organization.service';
import { useForm } from '../form/useForm';
import { useCheckedChange } from '../recounts/useCheckedChange';

/** A form for some of the organization's settings. */
export function useOrganizationForm({ onClose, done, ...options }) {
  const save = useCheckedChange(useChangeOrganizationMutation());
  return useForm({
    ...options,
    schema: organizationChangesSchema,
    onSubmit: async changes => (await save(changes, { done })) && onClose(),
  });
}
