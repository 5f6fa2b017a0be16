import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useLazyGetAccountDeletionQuery } from '../../services/account.service';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function DeleteAccount() {
  const [deletion, setDeletion] = useState(null);
  const [preview] = useLazyGetAccountDeletionQuery();
  const [ask] = useAction(async () => setDeletion(await preview().unwrap()));
  return (
    <>
      <Group>
        <Row danger icon="trash-2" title="Delete my account" onPress={ask} />
      </Group>
      {deletion && <DeleteAccountSheet deletion={deletion} onClose={() => setDeletion(null)} />}
    </>
  );
}
