import { useGetInvitesInfiniteQuery } from '../../services/invites.service';
import { itemsOf } from '../../services/paging';
import { Button } from '../ui/Button';
import { BlankSlate } from '../ui/BlankSlate';
import { QueryState } from '../ui/QueryState';
import { TitledSheet } from '../ui/TitledSheet';
import { Invitation } from './Invitation';

/** The invitation that is open for an address. */
export function InvitationSheet({ email, onClose }) {
  const query = useGetInvitesInfiniteQuery({ email });
  const [invite] = itemsOf(query.currentData);
  return (
    <TitledSheet
      title="Invitation"
      subtitle={invite?.name}
      footer={<Button title="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <QueryState query={query}>
        {() =>
          invite ? (
            <Invitation invite={invite} onRevoked={onClose} />
          ) : (
            <BlankSlate
              icon="check"
              title="No longer open"
              message="This invitation has been accepted or revoked."
            />
          )
        }
      </QueryState>
    </TitledSheet>
  );
}
