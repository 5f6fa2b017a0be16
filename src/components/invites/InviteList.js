import { pagingOf } from '../../services/pagingOf';
import { Avatar } from '../ui/Avatar';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { QueryState } from '../ui/QueryState';
import { Row } from '../ui/Row';
import { useLayout } from '../../hooks/useLayout';
import { InviteEveryone } from './InviteEveryone';
import { InviteStatus } from './InviteStatus';

export function InviteList({ query, onOpen }) {
  const { wide } = useLayout();

  function renderRow(invite) {
    const title = invite.name ?? invite.email;
    const status = <InviteStatus invite={invite} />;
    return (
      <Row
        left={<Avatar name={title} />}
        title={title}
        subtitle={invite.name && invite.email}
        right={wide && status}
        onPress={() => onOpen(invite)}
      >
        {!wide && status}
      </Row>
    );
  }

  return (
    <QueryState query={query}>
      {data => (
        <PagedList
          label="Invitations"
          {...pagingOf(query)}
          renderItem={renderRow}
          header={data.pages[0].uninvited > 0 && <InviteEveryone count={data.pages[0].uninvited} />}
          empty={
            <EmptyState
              icon="mail"
              title="No open invitations"
              message="An invitation waits here until it is accepted."
            />
          }
        />
      )}
    </QueryState>
  );
}
