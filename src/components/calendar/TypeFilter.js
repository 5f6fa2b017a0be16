import { isOfferedType } from '@awaybook/rules/balances/leaveTypes';
import { useMe } from '../../hooks/useMe';
import { useGetLeaveTypesQuery } from '../../services/leaveTypes.service';
import { optionOf } from '../../utils/options';
import { Select } from '../ui/Select';

export function TypeFilter({ value, onChange }) {
  const { organization } = useMe();
  const types = useGetLeaveTypesQuery().data?.items ?? [];
  // Filtering by a private type would find nobody else, so those are not offered.
  const options = types
    .filter(type => type.id === value || (!type.private && isOfferedType(type, organization)))
    .map(optionOf);
  return (
    <Select
      compact
      label="Leave type"
      options={[{ value: undefined, label: 'All types' }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
