import { AdminContacts } from '../../components/help/AdminContacts';
import { SupportPage } from '../../components/help/SupportPage';
import { BlankSlate } from '../../components/ui/BlankSlate';
import { Page } from '../../components/ui/Page';
import { useMe } from '../../hooks/useMe';
import { useOffline } from '../../hooks/useOffline';

const Advice = props => <BlankSlate icon="life-buoy" {...props} />;

function Help({ me: { supportUrl, user, member } }) {
  const offline = useOffline();
  if (offline) {
    return (
      <Advice
        icon="wifi-off"
        title="Support needs a connection"
        message="It will open as soon as you are back online."
      />
    );
  }
  if (supportUrl) return <SupportPage url={supportUrl} email={user.email} />;
  if (!member) {
    return (
      <Advice
        title="Ask your employer"
        message={`To join them in Awaybook, ask them to send an invitation to ${user.email}.`}
      />
    );
  }
  return (
    <AdminContacts
      empty={
        <Advice
          title="You are the admin here"
          message="Allowances, members and holidays are under Settings. If something does not work, ask whoever set up Awaybook for you."
        />
      }
    />
  );
}

export default function HelpScreen() {
  const me = useMe();
  return (
    <Page back title="Help" width={me.supportUrl ? 'wide' : 'narrow'} scroll={!me.supportUrl}>
      <Help me={me} />
    </Page>
  );
}
