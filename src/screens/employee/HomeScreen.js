import { formatAs } from '@awaybook/rules/format';
import { QuickActions } from '../../components/home/QuickActions';
import { AttentionCallout } from '../../components/sync/AttentionCallout';
import { Page } from '../../components/ui/Page';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { useReadEverythingAgain } from '../../hooks/useReadEverythingAgain';

function greetingAt(hour) {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export default function HomeScreen() {
  const { member, today } = useMe();
  const { wide } = useLayout();
  const [firstName] = member.name.split(' ');

  return (
    <Page
      title={`${greetingAt(new Date().getHours())}, ${firstName}`}
      subtitle={formatAs(today, 'EEEE d MMMM')}
      actions={wide && <QuickActions />}
      onRefresh={useReadEverythingAgain()}
    >
      {!wide && <QuickActions />}
      <AttentionCallout />
    </Page>
  );
}
