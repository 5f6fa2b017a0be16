import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { InvitationSheet } from '../../components/invites/InvitationSheet';
import { InviteList } from '../../components/invites/InviteList';
import { MemberFinder } from '../../components/members/MemberFinder';
import { MemberList } from '../../components/members/MemberList';
import { NewMemberSheet } from '../../components/members/NewMemberSheet';
import { Button } from '../../components/ui/Button';
import { Page } from '../../components/ui/Page';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { showToast } from '../../components/ui/toast';
import { useLayout } from '../../hooks/useLayout';
import { usePlatform } from '../../platform/PlatformContext';
import { useGetInvitesInfiniteQuery } from '../../services/invites.service';

export default function MembersScreen({ navigation, route }) {
  const { wide } = useLayout();
  const { pickFile } = usePlatform();
  const [sheet, setSheet] = useState(null);
  const invites = useGetInvitesInfiniteQuery({});
  const lists = [
    { value: 'current', label: 'Current' },
    { value: 'invitations', label: 'Invitations', count: invites.data?.pages[0].total },
    { value: 'left', label: 'Former' },
  ];
  const shown = (lists.find(list => list.value === route.params?.show) ?? lists[0]).value;

  const close = () => setSheet(null);
  const showInvitation = ({ email }) => setSheet({ email });
  function confirmAdded({ name }) {
    close();
    showToast(`${name} added`);
  }

  return (
    <Page
      back
      title="Members"
      scroll={false}
      actions={
        pickFile &&
        wide && (
          <Button
            variant="quiet"
            icon="upload"
            title="Import"
            onPress={() => navigation.navigate('ImportMembers')}
          />
        )
      }
      footer={
        <>
          <Button variant="secondary" title="Add without a login" onPress={() => setSheet('add')} />
          <Button icon="user-plus" title="Invite someone" onPress={() => setSheet('invite')} />
        </>
      }
    >
      <SegmentedControl
        label="Show"
        options={lists}
        value={shown}
        onChange={show => navigation.setParams({ show })}
        style={wide && styles.lists}
      />
      {shown === 'invitations' ? (
        <InviteList query={invites} onOpen={showInvitation} />
      ) : (
        <MemberFinder key={shown}>
          {filter => <MemberList filter={{ ...filter, status: shown }} />}
        </MemberFinder>
      )}

      {sheet === 'add' && <NewMemberSheet onAdded={confirmAdded} onClose={close} />}
      {sheet === 'invite' && <NewMemberSheet invites onAdded={showInvitation} onClose={close} />}
      {sheet?.email && <InvitationSheet email={sheet.email} onClose={close} />}
    </Page>
  );
}

const styles = StyleSheet.create({ lists: { maxWidth: 420 } });
