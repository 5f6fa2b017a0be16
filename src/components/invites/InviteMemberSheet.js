import { inviteSchema } from '@awaybook/rules/schemas/invites';
import { useInviteMutation } from '../../services/invites.service';
import { useSaveMemberMutation } from '../../services/members.service';
import { FormSheet } from '../form/FormSheet';
import { InputField } from '../form/InputField';
import { useForm } from '../form/useForm';

/** Invites someone who is a member already, giving them an address if they have none. */
export function InviteMemberSheet({ member, onSent, onClose }) {
  const [saveMember] = useSaveMemberMutation();
  const [invite] = useInviteMutation();
  const form = useForm({
    schema: inviteSchema,
    initialValues: { email: member.email ?? '' },
    async onSubmit({ email }) {
      if (email !== member.email) await saveMember({ id: member.id, email }).unwrap();
      onSent(await invite({ email }).unwrap());
    },
  });
  return (
    <FormSheet
      title={`Invite ${member.name}`}
      size="small"
      form={form}
      submitLabel="Send invitation"
      onClose={onClose}
    >
      <InputField
        name="email"
        label="E-mail"
        kind="email"
        autoComplete="off"
        hint="Once they join, they see all that has been recorded for them."
      />
    </FormSheet>
  );
}
