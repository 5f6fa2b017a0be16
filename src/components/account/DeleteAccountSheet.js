import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useMe } from '../../hooks/useMe';
import { useDeleteAccountMutation } from '../../services/account.service';
import { forgetAccount } from '../../store/session/actions';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { TitledSheet } from '../ui/TitledSheet';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';
import { ConfirmPasswordSheet } from './ConfirmPasswordSheet';

function Obstacle({ message, onClose }) {
  const navigation = useNavigation();
  function openMembers() {
    onClose();
    navigation.navigate('Members');
  }
  return (
    <TitledSheet
      size="small"
      title="Hand over first"
      onClose={onClose}
      footer={<Button title="Go to members" onPress={openMembers} />}
    >
      <Text tone="soft">{message}</Text>
    </TitledSheet>
  );
}

function FateOfRecords({ organization, deleted }) {
  if (!deleted) {
    return <Callout>{organization.name} keeps your name, e-mail address, hours and leave.</Callout>;
  }
  return (
    <Callout tone="warning" title={`${organization.name} is deleted too`}>
      Nobody else belongs to it, so all your hours and leave go with it. Export what you need from
      Reports first.
    </Callout>
  );
}

export function DeleteAccountSheet({ deletion, onClose }) {
  const dispatch = useDispatch();
  const { user, organization } = useMe();
  const [deleteAccount] = useDeleteAccountMutation();

  async function deleteAndLeave(input) {
    await deleteAccount(input).unwrap();
    await dispatch(forgetAccount(user.id));
    showToast('Your account has been deleted');
  }

  if (deletion.obstacle) return <Obstacle message={deletion.obstacle} onClose={onClose} />;
  return (
    <ConfirmPasswordSheet
      danger
      title="Delete your account?"
      message="You will no longer be able to sign in. This cannot be undone."
      submitLabel="Delete for good"
      onConfirm={deleteAndLeave}
      onClose={onClose}
    >
      {organization && (
        <FateOfRecords organization={organization} deleted={deletion.deletesOrganization} />
      )}
    </ConfirmPasswordSheet>
  );
}
