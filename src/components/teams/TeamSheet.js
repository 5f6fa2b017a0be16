import { teamSchema } from '@awaybook/rules/schemas/members';
import { useGetMemberQuery, useSaveMemberMutation } from '../../services/members.service';
import { useSaveTeamMutation } from '../../services/teams.service';
import { FormSheet } from '../form/FormSheet';
import { NumberField } from '../form/NumberField';
import { InputField } from '../form/InputField';
import { useForm } from '../form/useForm';
import { MemberField } from '../members/MemberField';
import { showToast } from '../ui/toast';

/** Edits a team, or with none adds one. */
export function TeamSheet({ team, onSaved, onClose }) {
  const { id, name = '', leadId = null, minPresent = null } = team ?? {};
  const [save] = useSaveTeamMutation();
  const [saveMember] = useSaveMemberMutation();
  const form = useForm({
    schema: teamSchema,
    initialValues: { name, leadId, minPresent },
    async onSubmit(fields) {
      if (promotesLead) await saveMember({ id: lead.id, role: 'approver' }).unwrap();
      const saved = await save({ id, ...fields }).unwrap();
      showToast(id ? 'Team saved' : 'Team added');
      onClose();
      onSaved?.(saved);
    },
  });
  const chosenId = form.values.leadId;
  const lead = useGetMemberQuery(chosenId, { skip: !chosenId || chosenId === leadId }).currentData;
  const promotesLead = lead?.role === 'employee';
  return (
    <FormSheet
      title={id ? 'Edit team' : 'Add a team'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <InputField name="name" label="Name" />
      <MemberField
        name="leadId"
        label="Lead"
        noneLabel="No lead"
        hint={
          promotesLead
            ? `${lead.name} becomes an approver, and sees the leave and hours of those whom they approve.`
            : 'Approves for members who have no approver of their own.'
        }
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
