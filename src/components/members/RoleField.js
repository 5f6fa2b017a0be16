import { ROLE_NAMES, ROLES } from '@awaybook/rules/roles';
import { SegmentedField } from '../form/SegmentedField';

const ROLE_OPTIONS = ROLES.map(value => ({ value, label: ROLE_NAMES[value] }));

const ROLE_HINTS = {
  employee: 'Logs hours, asks for leave and sees who is away.',
  approver: 'Also approves the leave and hours of their people.',
  admin: 'Also sees everyone’s records and changes the settings.',
};

export function RoleField({ role }) {
  return <SegmentedField name="role" label="Role" options={ROLE_OPTIONS} hint={ROLE_HINTS[role]} />;
}
