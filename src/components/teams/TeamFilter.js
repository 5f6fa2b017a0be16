import { useGetTeamsQuery } from '../../services/teams.service';
import { optionOf } from '../../utils/options';
import { Select } from '../ui/Select';

/** Chooses a team's id, or undefined for everyone. An organization with no teams never sees it. */
export function TeamFilter({ value, onChange }) {
  const teams = useGetTeamsQuery().data?.items ?? [];
  if (teams.length === 0 && !value) return null;
  const options = [{ value: undefined, label: 'All teams' }, ...teams.map(optionOf)];
  return <Select compact label="Team" options={options} value={value} onChange={onChange} />;
}
