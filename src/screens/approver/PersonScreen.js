import { ROLE_NAMES } from '@awaybook/rules/roles';
import { MemberBalances } from '../../components/balances/MemberBalances';
import { OpenSickness } from '../../components/home/OpenSickness';
import { QuickActions } from '../../components/home/QuickActions';
import { MemberDetails } from '../../components/members/MemberDetails';
import { MemberRequests } from '../../components/requests/MemberRequests';
import { Columns } from '../../components/ui/Columns';
import { BlankSlate } from '../../components/ui/BlankSlate';
import { Page } from '../../components/ui/Page';
import { QueryState } from '../../components/ui/QueryState';
import { Stack } from '../../components/ui/Stack';
import { MemberWeeks } from '../../components/weeks/MemberWeeks';
import { WorkPatternSection } from '../../components/workPatterns/WorkPatternSection';
import { useMe } from '../../hooks/useMe';
import { useReadEverythingAgain } from '../../hooks/useReadEverythingAgain';
import { useGetMemberQuery } from '../../services/members.service';
import { joinFacts } from '../../utils/joinFacts';

// A colleague is sent only who the person is.
const isShownInFull = person => 'login' in person;

function Records({ person: { id: memberId, current } }) {
  const { member } = useMe();
  return (
    <>
      {current && memberId !== member.id && <QuickActions memberId={memberId} />}
      <Columns weights={[3, 2]}>
        <Stack gap="xl">
          {current && <OpenSickness memberId={memberId} />}
          <MemberWeeks memberId={memberId} />
          <MemberBalances memberId={memberId} />
          <MemberRequests memberId={memberId} />
        </Stack>
        <Stack gap="xl">
          <MemberDetails memberId={memberId} />
          <WorkPatternSection memberId={memberId} />
        </Stack>
      </Columns>
    </>
  );
}

export default function PersonScreen({ route }) {
  const { memberId } = route.params;
  const query = useGetMemberQuery(memberId);
  const person = query.currentData;

  return (
    <Page
      title={person?.name ?? 'Person'}
      subtitle={person && joinFacts(ROLE_NAMES[person.role], person.team)}
      back
      onRefresh={useReadEverythingAgain()}
    >
      <QueryState query={query}>
        {() =>
          isShownInFull(person) ? (
            <Records person={person} />
          ) : (
            <BlankSlate
              icon="lock"
              title="These records are private"
              message="Only this person, their approver and the admins can see them."
            />
          )
        }
      </QueryState>
    </Page>
  );
}
