import { teamSchema } from '@awaybook/rules/schemas/members';
import { useSaveTeamMutation } from '../../services/teams.service';
import { FormSheet } from '../form/FormSheet';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { useForm } from '../form/useForm';
import { MemberField } from '../members/MemberField';
import { showToast } from '../ui/toast';

/** Edits a team, or with none adds one. */
export function TeamSheet({ team, onSaved, onClose }) {
  const { id, name = '', leadId = null, minPresent = null } = team ?? {};
  const [save] = useSaveTeamMutation();
  const form = useForm({
    schema: teamSchema,
    initialValues: { name, leadId, minPresent },
    async onSubmit(fields) {
      const saved = await save({ id, ...fields }).unwrap();
      showToast(id ? 'Team saved' : 'Team added');
      onClose();
      onSaved?.(saved);
    },
  });
  return (
    <FormSheet
      title={id ? 'Edit team' : 'New team'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField name="name" label="Name" />
      <MemberField
        name="leadId"
        label="Lead"
        role="approver"
        noneLabel="No lead"
        hint="Approves for members who have no approver of their own. Only approvers and admins can lead."
      />
      <NumberField
        whole
        name="minPresent"
        label="Fewest present"
        unit="people"
        placeholder="No minimum"
        hint="A request that would leave fewer at work shows a warning. It can still be approved."
      />
    </FormSheet>
  );
}
