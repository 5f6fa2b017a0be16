import { Columns } from '../../components/ui/Columns';
import { Section } from '../../components/ui/Section';
import { Page } from '../../components/ui/Page';
import { ListItem } from '../../components/ui/ListItem';
import { useMe } from '../../hooks/useMe';
import { usePlatform } from '../../platform/PlatformContext';

export default function SettingsScreen({ navigation }) {
  const { organization, alone } = useMe();
  const { pickFile } = usePlatform();
  const open = screen => () => navigation.navigate(screen);

  return (
    <Page back title="Settings" subtitle={organization.name}>
      <Columns>
        <Section title="People">
          <ListItem
            icon="user"
            title="Members"
            subtitle="Invitations, roles, approvers and work patterns"
            onPress={open('Members')}
          />
          {!alone && (
            <ListItem
              icon="users"
              title="Teams"
              subtitle="Leads, and how many must be present"
              onPress={open('Teams')}
            />
          )}
          {pickFile && (
            <ListItem
              icon="upload"
              title="Import a spreadsheet"
              subtitle="Add many people at once, with their balances"
              onPress={open('ImportMembers')}
            />
          )}
          {alone && (
            <ListItem
              icon="log-in"
              title="Join another organization"
              subtitle="If you created this one by mistake"
              onPress={open('Join')}
            />
          )}
        </Section>
        <Section title="Days and hours">
          <ListItem
            icon="sun"
            title="Leave types"
            subtitle="Allowances, carry-over and what needs approval"
            onPress={open('LeaveTypes')}
          />
          <ListItem
            icon="flag"
            title="Holidays"
            subtitle="Public holidays and days on which you close"
            onPress={open('Holidays')}
          />
          <ListItem
            icon="briefcase"
            title="Organization"
            subtitle="Name, work week, leave year and time bank"
            onPress={open('Organization')}
          />
        </Section>
      </Columns>
    </Page>
  );
}
