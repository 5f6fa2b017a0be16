import { LIMITS } from '@awaybook/rules/limits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { useGetTeamsQuery } from '../../services/teams.service';
import { SearchField } from '../ui/SearchField';
import { Select } from '../ui/Select';
import { Stack } from '../ui/Stack';

/** A search box and a team filter. `children` is given their `{ search, teamId }`. */
export function MemberFinder({ children }) {
  const [typed, setTyped] = useState('');
  const [teamId, setTeamId] = useState();
  const search = useDebounced(typed.trim()) || undefined;
  const teams = useGetTeamsQuery().data?.items ?? [];
  const options = [
    { label: 'All teams' },
    ...teams.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      <Stack row gap="sm">
        <SearchField
          value={typed}
          maxLength={LIMITS.nameLength}
          onChange={setTyped}
          style={styles.search}
        />
        {teams.length > 0 && (
          <View style={styles.team}>
            <Select
              compact
              label="Team"
              options={options}
              value={teamId}
              onChange={id => setTeamId(id)}
            />
          </View>
        )}
      </Stack>
      {children({ search, teamId })}
    </>
  );
}

const styles = StyleSheet.create({ search: { flex: 1, maxWidth: 420 }, team: { maxWidth: '45%' } });
