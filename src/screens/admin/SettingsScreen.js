import { Columns } from '../../components/ui/Columns';
import { Group } from '../../components/ui/Group';
import { Page } from '../../components/ui/Page';
import { Row } from '../../components/ui/Row';
import { useMe } from '../../hooks/useMe';
import { usePlatform } from '../../platform/PlatformContext';

export default function SettingsScreen({ navigation }) {
  const { organization, alone } = useMe();
  const { pickFile } = usePlatform();
  const open = screen => () => navigation.navigate(screen);

  return (
    <Page back title="Settings" subtitle={organization.name}>
      <Columns>
        <Group title="People">
          <Row
            icon="user"
            title="Members"
            subtitle="Invitations, roles, approvers and work patterns"
            onPress={open('Members')}
          />
          {!alone && (
            <Row
              icon="users"
              title="Teams"
              subtitle="Leads, and how many must be present"
              onPress={open('Teams')}
            />
          )}
          {pickFile && (
            <Row
              icon="upload"
              title="Import a spreadsheet"
              subtitle="Add many people at once, with their balances"
              onPress={open('ImportMembers')}
            />
          )}
          {alone && (
            <Row
              icon="log-in"
              title="Join another organization"
              subtitle="If you created this one by mistake"
              onPress={open('Join')}
            />
          )}
        </Group>
        <Group title="Days and hours">
          <Row
            icon="sun"
            title="Leave types"
            subtitle="Allowances, carry-over and what needs approval"
            onPress={open('LeaveTypes')}
          />
          <Row
            icon="flag"
            title="Holidays"
            subtitle="Public holidays and days on which you close"
            onPress={open('Holidays')}
          />
          <Row
            icon="briefcase"
            title="Organization"
            subtitle="Name, work week, leave year and time bank"
            onPress={open('Organization')}
          />
        </Group>
      </Columns>
    </Page>
  );
}
