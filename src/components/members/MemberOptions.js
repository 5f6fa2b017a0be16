import { useState } from 'react';
import { useDebounced } from '../../hooks/useDebounced';
import { useGetMembersInfiniteQuery } from '../../services/members.service';
import { itemsOf } from '../../services/paging';
import { OptionSheet } from '../ui/OptionSheet';
import { QueryState } from '../ui/QueryState';
import { TitledSheet } from '../ui/TitledSheet';

// More than the sheet shows, so that it knows when to say that a search finds the rest.
const FETCHED = 70;

/** A sheet of current members, searched on the server. `role` is the least that they must have. */
export function MemberOptions({ role, excludeId, noneLabel, ...sheet }) {
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim()) || undefined;
  const members = useGetMembersInfiniteQuery({ status: 'current', role, search, limit: FETCHED });

  if (members.error && !members.data) {
    return (
      <TitledSheet size="small" title={sheet.title} onClose={sheet.onClose}>
        <QueryState query={members} />
      </TitledSheet>
    );
  }

  const nobody = members.data && !search ? [{ value: null, label: noneLabel }] : [];
  const people = itemsOf(members.data)
    .filter(member => member.id !== excludeId)
    .map(({ id, name, team }) => ({ value: id, label: name, note: team }));
  return (
    <OptionSheet
      {...sheet}
      options={[...nobody, ...people]}
      onSearch={setTyped}
      loading={members.isFetching}
    />
  );
}
