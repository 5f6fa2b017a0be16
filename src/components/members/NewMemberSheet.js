import { namedInviteSchema } from '@awaybook/rules/schemas/invites';
import { memberSchema } from '@awaybook/rules/schemas/members';
import { daysOfWorkWeek, describePattern } from '@awaybook/rules/workPatterns';
import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { useInviteMutation } from '../../services/invites.service';
import { useSaveMemberMutation } from '../../services/members.service';
import { FoldAway } from '../form/FoldAway';
import { FormSheet } from '../form/FormSheet';
import { SwitchField } from '../form/SwitchField';
import { InputField } from '../form/InputField';
import { useForm } from '../form/useForm';
import { Text } from '../ui/Text';
import { FirstPatternSheets } from '../workPatterns/FirstPatternSheets';
import { PLACEMENT_FIELDS, PlacementFields } from './PlacementFields';
import { RoleField } from './RoleField';

/** Adds a member. With `invites` they also get an invitation, which `onAdded` is given. */
export function NewMemberSheet({ invites, onAdded, onClose }) {
  const { organization } = useMe();
  const [invite] = useInviteMutation();
  const [add] = useSaveMemberMutation();
  const [added, setAdded] = useState(null);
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
      hasOwnDays: false,
    },
    onSubmit: (member, { hasOwnDays }) =>
      (invites ? invite : add)(member)
        .unwrap()
        .then(hasOwnDays ? setAdded : onAdded),
  });

  if (added) {
    const memberId = invites ? added.memberId : added.id;
    return (
      <FirstPatternSheets memberId={memberId} name={added.name} onClose={() => onAdded(added)} />
    );
  }

  const usualDays = describePattern(daysOfWorkWeek(organization));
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
      <InputField name="name" label="Name" kind="name" autoComplete="off" />
      {invites && <InputField name="email" label="E-mail" kind="email" autoComplete="off" />}
      {invites && <RoleField role={form.values.role} />}
      <SwitchField
        name="hasOwnDays"
        label="Part-time, or other days"
        hint={
          form.values.hasOwnDays ? 'You pick their days and hours next.' : `Otherwise ${usualDays}`
        }
      />
      <FoldAway title="More details" names={PLACEMENT_FIELDS}>
        <PlacementFields teamId={form.values.teamId} />
      </FoldAway>
    </FormSheet>
  );
}
