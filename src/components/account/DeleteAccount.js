import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useLazyGetAccountDeletionQuery } from '../../services/account.service';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function DeleteAccount() {
  const [deletion, setDeletion] = useState(null);
  const [preview] = useLazyGetAccountDeletionQuery();
  const [ask] = useAction(async () => setDeletion(await preview().unwrap()));
  return (
    <>
      <Section>
        <ListItem danger icon="trash-2" title="Delete my account" onPress={ask} />
      </Section>
      {deletion && <DeleteAccountSheet deletion={deletion} onClose={() => setDeletion(null)} />}
    </>
  );
}
