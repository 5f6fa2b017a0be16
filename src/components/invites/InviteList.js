import { pagingOf } from '../../services/paging';
import { Monogram } from '../ui/Monogram';
import { BlankSlate } from '../ui/BlankSlate';
import { PagedList } from '../ui/PagedList';
import { QueryState } from '../ui/QueryState';
import { ListItem } from '../ui/ListItem';
import { useLayout } from '../../hooks/useLayout';
import { InviteEveryone } from './InviteEveryone';
import { InviteStatus } from './InviteStatus';

export function InviteList({ query, onOpen }) {
  const { wide } = useLayout();

  function renderRow(invite) {
    const title = invite.name ?? invite.email;
    const status = <InviteStatus invite={invite} />;
    return (
      <ListItem
        left={<Monogram name={title} />}
        title={title}
        subtitle={invite.name && invite.email}
        right={wide && status}
        onPress={() => onOpen(invite)}
      >
        {!wide && status}
      </ListItem>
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
            <BlankSlate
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
