import { distinct } from '@awaybook/rules/lists';
import { useGetMembersInfiniteQuery } from '../../services/members.service';
import { itemsOf } from '../../services/paging';
import { Checkbox } from '../ui/Checkbox';
import { BlankSlate } from '../ui/BlankSlate';
import { Hairline } from '../ui/Hairline';
import { QueryState } from '../ui/QueryState';
import { ShowMore } from '../ui/ShowMore';
import { Stack } from '../ui/Stack';

// As many as the server gives, so that “Everyone listed” is everyone in most organizations.
const AT_ONCE = 200;

/** Ticks current members into `value`, a list of ids. Those who are `isSettled` stay ticked. */
export function MemberChecklist({ filter, value, onChange, isSettled, noteOf }) {
  const query = useGetMembersInfiniteQuery({ ...filter, status: 'current', limit: AT_ONCE });
  const members = itemsOf(query.data);
  const openIds = members.filter(member => !isSettled(member)).map(member => member.id);
  const tick = ids => ticked =>
    onChange(ticked ? distinct([...value, ...ids]) : value.filter(id => !ids.includes(id)));

  return (
    <QueryState keepPrevious query={query}>
      {() => (
        <Stack gap="xs">
          {members.length === 0 && <BlankSlate icon="search" title="Nobody found" />}
          {openIds.length > 1 && (
            <>
              <Checkbox
                label="Everyone listed"
                checked={openIds.every(id => value.includes(id))}
                onChange={tick(openIds)}
              />
              <Hairline />
            </>
          )}
          {members.map(member => (
            <Checkbox
              key={member.id}
              label={member.name}
              note={noteOf(member)}
              checked={isSettled(member) || value.includes(member.id)}
              disabled={isSettled(member)}
              onChange={tick([member.id])}
            />
          ))}
          <ShowMore query={query} />
        </Stack>
      )}
    </QueryState>
  );
}
