import { memberSchema } from '@awaybook/rules/schemas/members';
import { useMe } from '../../hooks/useMe';
import { useSaveMemberMutation } from '../../services/members.service';
import { FormSheet } from '../form/FormSheet';
import { InputField } from '../form/InputField';
import { useForm } from '../form/useForm';
import { useCheckedChange } from '../recounts/useCheckedChange';
import { PLACEMENT_FIELDS, PlacementFields } from './PlacementFields';
import { RoleField } from './RoleField';

const FIELDS = ['name', 'email', 'role', ...PLACEMENT_FIELDS];

const STEPPING_DOWN = {
  title: 'Stop being an admin?',
  message: 'You lose the settings at once. Only another admin can give them back.',
  confirmLabel: 'Step down',
  danger: true,
};

const pick = (record, fields) => Object.fromEntries(fields.map(field => [field, record[field]]));

export function EditMemberSheet({ member, onClose }) {
  const isMe = useMe().member.id === member.id;
  const save = useCheckedChange(useSaveMemberMutation());
  const form = useForm({
    schema: memberSchema,
    initialValues: pick(member, FIELDS),
    toInput: values => ({ ...values, email: values.email?.trim() || null }),
    async onSubmit(values) {
      // Only what was changed here, so that another admin's edit meanwhile is not undone.
      const changes = pick(
        values,
        FIELDS.filter(field => values[field] !== form.initialValues[field]),
      );
      const question = isMe && changes.role ? STEPPING_DOWN : undefined;
      if (await save({ id: member.id, ...changes }, { question, done: 'Saved' })) onClose();
    },
  });

  return (
    <FormSheet
      title="Edit details"
      subtitle={member.name}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <InputField name="name" label="Name" kind="name" autoComplete="off" />
      <InputField
        name="email"
        label="E-mail"
        kind="email"
        autoComplete="off"
        disabled={member.login === 'yes'}
        hint={
          member.login === 'yes'
            ? 'Changed only by its owner, under Account.'
            : 'Needed only to invite them. A new address needs a new invitation.'
        }
      />
      <RoleField role={form.values.role} />
      <PlacementFields memberId={member.id} teamId={form.values.teamId} />
    </FormSheet>
  );
}
