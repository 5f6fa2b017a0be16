import { namedInviteSchema } from '@awaybook/rules/schemas/invites';
import { memberSchema } from '@awaybook/rules/schemas/members';
import { useMe } from '../../hooks/useMe';
import { useInviteMutation } from '../../services/invites.service';
import { useSaveMemberMutation } from '../../services/members.service';
import { FoldAway } from '../form/FoldAway';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { useForm } from '../form/useForm';
import { Text } from '../ui/Text';
import { PLACEMENT_FIELDS, PlacementFields } from './PlacementFields';
import { RoleField } from './RoleField';

/** Adds a member. With `invites` they also get an invitation, which `onAdded` is given. */
export function NewMemberSheet({ invites, onAdded, onClose }) {
  const { organization } = useMe();
  const [invite] = useInviteMutation();
  const [add] = useSaveMemberMutation();
  const form = useForm({
    schema: invites ? namedInviteSchema : memberSchema,
    initialValues: {
      name: '',
      email: invites ? '' : null,
      role: 'employee',
      teamId: null,
      approverId: null,
      holidayCalendarId: organization.defaultCalendarId,
      startDate: null,
    },
    onSubmit: member => (invites ? invite : add)(member).unwrap().then(onAdded),
  });

  return (
    <FormSheet
      title={invites ? 'Invite someone' : 'Add someone without a login'}
      form={form}
      submitLabel={invites ? 'Send invitation' : 'Add member'}
      onClose={onClose}
    >
      {!invites && (
        <Text tone="soft">
          You or their approver record their hours and leave for them. You can invite them at any
          time.
        </Text>
      )}
      <TextField name="name" label="Name" kind="name" autoComplete="off" />
      {invites && <TextField name="email" label="E-mail" kind="email" autoComplete="off" />}
      {invites && <RoleField role={form.values.role} />}
      <FoldAway title="More details" names={PLACEMENT_FIELDS}>
        <PlacementFields teamId={form.values.teamId} />
      </FoldAway>
    </FormSheet>
  );
}
