import { formatCount } from '@awaybook/rules/format';
import { useNavigation } from '@react-navigation/native';
import { useGetInvitesInfiniteQuery } from '../../services/invites.service';
import { InviteEveryone } from '../invites/InviteEveryone';
import { Card } from '../ui/Card';
import { BlankSlate } from '../ui/BlankSlate';
import { NextSteps } from './NextSteps';

export function ImportDone({ saved: { counts, newTeams } }) {
  const navigation = useNavigation();
  const uninvited = useGetInvitesInfiniteQuery({}).data?.pages[0].uninvited;
  const outcome = [
    counts.added > 0 && `${formatCount(counts.added, 'member')} added`,
    counts.updated > 0 && `${formatCount(counts.updated, 'member')} updated`,
    newTeams.length > 0 && `${formatCount(newTeams.length, 'team')} created`,
  ].filter(Boolean);
  return (
    <>
      <Card>
        <BlankSlate
          icon="check"
          title="The import is done"
          message={`${outcome.join(', ') || 'Nothing needed changing'}.`}
          action={{ label: 'See the members', onPress: () => navigation.navigate('Members') }}
        />
      </Card>
      <NextSteps />
      {uninvited > 0 && <InviteEveryone count={uninvited} />}
    </>
  );
}
