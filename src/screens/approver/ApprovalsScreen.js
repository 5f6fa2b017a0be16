import { AllDone } from '../../components/approvals/AllDone';
import { ApprovalsToolbar } from '../../components/approvals/ApprovalsToolbar';
import { DecidedPane } from '../../components/approvals/DecidedPane';
import { WaitingPane } from '../../components/approvals/WaitingPane';
import { Button } from '../../components/ui/Button';
import { BlankSlate } from '../../components/ui/BlankSlate';
import { Page } from '../../components/ui/Page';

export default function ApprovalsScreen({ route, navigation }) {
  const { view = 'waiting', scope, kind, teamId } = route.params ?? {};
  const filters = { scope, kind, teamId };
  const change = params => navigation.setParams({ ...params, item: undefined });

  const noMatch = (kind || teamId) && (
    <BlankSlate
      icon="filter"
      title="Nothing matches these filters"
      action={{
        label: 'Clear filters',
        onPress: () => change({ kind: undefined, teamId: undefined }),
      }}
    />
  );

  return (
    <Page
      title="Approvals"
      back
      scroll={false}
      actions={
        <Button
          small
          variant="quiet"
          icon="user-check"
          title="Deputies"
          onPress={() => navigation.navigate('Deputies')}
        />
      }
    >
      <ApprovalsToolbar view={view} filters={filters} onChange={change} />
      {view === 'decided' ? (
        <DecidedPane filters={filters} noMatch={noMatch} />
      ) : (
        <WaitingPane
          filters={filters}
          empty={noMatch || <AllDone onShowEveryone={() => change({ scope: 'everyone' })} />}
        />
      )}
    </Page>
  );
}
