import { formatLongDate, formatPeople } from '@awaybook/rules/format';
import { LIMITS } from '@awaybook/rules/limits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TeamCounts } from '../../components/myTeam/TeamCounts';
import { TeamRow } from '../../components/myTeam/TeamRow';
import { TeamTable } from '../../components/myTeam/TeamTable';
import { TeamFilter } from '../../components/teams/TeamFilter';
import { BlankSlate } from '../../components/ui/BlankSlate';
import { Page } from '../../components/ui/Page';
import { PagedList } from '../../components/ui/PagedList';
import { QueryState } from '../../components/ui/QueryState';
import { SearchInput } from '../../components/ui/SearchInput';
import { Stack } from '../../components/ui/Stack';
import { useDebounced } from '../../hooks/useDebounced';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { useGetMyTeamInfiniteQuery, useGetMyTeamSummaryQuery } from '../../services/myTeam.service';
import { pagingOf } from '../../services/paging';

const NO_FILTERS = { search: '', teamId: undefined, show: undefined };

export default function MyTeamScreen() {
  const { roomForTables } = useLayout();
  const { today, isAdmin } = useMe();
  const [filters, setFilters] = useState(NO_FILTERS);
  const { teamId, show } = filters;
  const search = useDebounced(filters.search.trim()) || undefined;
  const people = useGetMyTeamInfiniteQuery({ teamId, show, search });
  const { currentData: summary } = useGetMyTeamSummaryQuery({ teamId });
  const change = name => value => setFilters({ ...filters, [name]: value });
  const hasNobody = summary?.people === 0 && !teamId;

  const empty =
    teamId || show || search ? (
      <BlankSlate
        icon="search"
        title="Nobody matches"
        action={{ label: 'Show everyone', onPress: () => setFilters(NO_FILTERS) }}
      />
    ) : (
      <BlankSlate
        icon="users"
        title="Nobody in your team yet"
        message={
          isAdmin
            ? 'Add people under Settings, then Members.'
            : 'People appear here once an admin makes you their approver or their team’s lead.'
        }
      />
    );
  const size = summary ? ` · ${formatPeople(summary.people)}` : '';

  return (
    <Page title="My team" subtitle={formatLongDate(today) + size} back scroll={roomForTables}>
      {!hasNobody && (
        <>
          <TeamCounts summary={summary} show={show} onChange={change('show')} />
          <Stack row gap="sm">
            <View style={styles.search}>
              <SearchInput
                maxLength={LIMITS.nameLength}
                value={filters.search}
                onChange={change('search')}
              />
            </View>
            {isAdmin && <TeamFilter value={teamId} onChange={change('teamId')} />}
          </Stack>
        </>
      )}
      <QueryState query={people} keepPrevious>
        {() =>
          roomForTables ? (
            <TeamTable query={people} empty={empty} />
          ) : (
            <PagedList
              {...pagingOf(people)}
              empty={empty}
              label="People"
              renderItem={person => <TeamRow person={person} />}
            />
          )
        }
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({ search: { flex: 1, minWidth: 140, maxWidth: 400 } });
