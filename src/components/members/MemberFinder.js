import { LIMITS } from '@awaybook/rules/limits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { TeamFilter } from '../teams/TeamFilter';
import { SearchInput } from '../ui/SearchInput';
import { Stack } from '../ui/Stack';

/** A search box and a team filter. `children` is given their `{ search, teamId }`. */
export function MemberFinder({ children }) {
  const [typed, setTyped] = useState('');
  const [teamId, setTeamId] = useState();
  const search = useDebounced(typed.trim()) || undefined;

  return (
    <>
      <Stack row gap="sm">
        <SearchInput
          value={typed}
          maxLength={LIMITS.nameLength}
          onChange={setTyped}
          style={styles.search}
        />
        <View style={styles.team}>
          <TeamFilter value={teamId} onChange={setTeamId} />
        </View>
      </Stack>
      {children({ search, teamId })}
    </>
  );
}

const styles = StyleSheet.create({ search: { flex: 1, maxWidth: 420 }, team: { maxWidth: '50%' } });
