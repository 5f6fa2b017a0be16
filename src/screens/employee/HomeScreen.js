import { formatLongDate } from '@awaybook/rules/format';
import { BalanceList } from '../../components/balances/BalanceList';
import { AwayToday } from '../../components/home/AwayToday';
import { ExpiryWarnings } from '../../components/home/ExpiryWarnings';
import { OpenSickness } from '../../components/home/OpenSickness';
import { QuickActions } from '../../components/home/QuickActions';
import { SetupList } from '../../components/home/SetupList';
import { WaitingApprovals } from '../../components/home/WaitingApprovals';
import { WaitingRequests } from '../../components/home/WaitingRequests';
import { WeeksToSubmit } from '../../components/home/WeeksToSubmit';
import { WeekSummary } from '../../components/home/WeekSummary';
import { InboxButton } from '../../components/inbox/InboxButton';
import { AttentionCallout } from '../../components/sync/AttentionCallout';
import { Columns } from '../../components/ui/Columns';
import { Page } from '../../components/ui/Page';
import { Stack } from '../../components/ui/Stack';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { useReadEverythingAgain } from '../../hooks/useReadEverythingAgain';

const ROOMY_WIDTH = 1100;

function greetingAt(hour) {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export default function HomeScreen() {
  const { member, today } = useMe();
  const { wide, width, sideNavigation } = useLayout();
  const [firstName] = member.name.split(' ');

  return (
    <Page
      title={`${greetingAt(new Date().getHours())}, ${firstName}`}
      subtitle={formatLongDate(today)}
      actions={!sideNavigation && <InboxButton />}
      onRefresh={useReadEverythingAgain()}
    >
      <QuickActions />
      <AttentionCallout />
      <Columns gap={wide ? 'lg' : 'xl'} weights={width >= ROOMY_WIDTH ? [3, 2] : [1, 1]}>
        <Stack gap="xl">
          <OpenSickness />
          <WaitingApprovals />
          <SetupList />
          <WeekSummary />
          <WeeksToSubmit />
        </Stack>
        <Stack gap="xl">
          <BalanceList />
          <ExpiryWarnings />
          <WaitingRequests />
          <AwayToday />
        </Stack>
      </Columns>
    </Page>
  );
}
