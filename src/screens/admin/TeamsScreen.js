import { formatCount } from '@awaybook/rules/format';
import { useState } from 'react';
import { TeamDetail } from '../../components/teams/TeamDetail';
import { TeamSheet } from '../../components/teams/TeamSheet';
import { Button } from '../../components/ui/Button';
import { BlankSlate } from '../../components/ui/BlankSlate';
import { ListDetail } from '../../components/ui/ListDetail';
import { Page } from '../../components/ui/Page';
import { PagedList } from '../../components/ui/PagedList';
import { QueryState } from '../../components/ui/QueryState';
import { ListItem } from '../../components/ui/ListItem';
import { useLayout } from '../../hooks/useLayout';
import { useGetTeamsQuery } from '../../services/teams.service';

const summaryOf = ({ size, leadApproves, leadName }) =>
  `${formatCount(size, 'member')} · ${leadApproves ? `led by ${leadName}` : 'no lead'}`;

export default function TeamsScreen({ navigation, route }) {
  const query = useGetTeamsQuery({ withSizes: true });
  const [adding, setAdding] = useState(false);
  const { wide } = useLayout();
  const teams = query.data?.items ?? [];
  const chosen =
    teams.find(team => team.id === route.params?.team) ?? (wide ? teams[0] : undefined);
  const choose = team => navigation.setParams({ team: team.id });
  const closeDetail = () => navigation.setParams({ team: undefined });

  const renderRow = team => (
    <ListItem
      title={team.name}
      subtitle={summaryOf(team)}
      selected={team === chosen}
      onPress={() => choose(team)}
    />
  );

  return (
    <Page
      back
      title="Teams"
      scroll={false}
      footer={<Button icon="plus" title="Add a team" onPress={() => setAdding(true)} />}
    >
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <BlankSlate
              icon="users"
              title="No teams yet"
              message="A team has a lead who approves for it, and can warn when too few would be at work. A small organization does fine without."
            />
          ) : (
            <ListDetail
              list={
                <PagedList
                  label="Teams"
                  items={items}
                  renderItem={renderRow}
                  onRefresh={query.refetch}
                />
              }
              detail={
                chosen && <TeamDetail key={chosen.id} team={chosen} onDeleted={closeDetail} />
              }
              detailTitle={chosen?.name}
              onCloseDetail={wide ? undefined : closeDetail}
            />
          )
        }
      </QueryState>
      {adding && <TeamSheet onSaved={choose} onClose={() => setAdding(false)} />}
    </Page>
  );
}
