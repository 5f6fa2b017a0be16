import { later, periodOn } from '@awaybook/rules/dates';
import { workWeekOn } from '@awaybook/rules/schedule';
import { daysOfWorkWeek } from '@awaybook/rules/workPatterns';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useGetMemberQuery } from '../../services/members.service';
import {
  useDeleteWorkPatternMutation,
  useGetWorkPatternsQuery,
} from '../../services/workPatterns.service';
import { QueryState } from '../ui/QueryState';
import { MatchAllowanceSheet } from './MatchAllowanceSheet';
import { PatternTimeline } from './PatternTimeline';
import { useTakeBack } from './useTakeBack';
import { WorkPatternSheet } from './WorkPatternSheet';

function Patterns({ memberId, patterns }) {
  const { organization, today, isAdmin } = useMe();
  const member = useGetMemberQuery(memberId).currentData;
  const [editing, setEditing] = useState(false);
  const [offers, setOffers] = useState([]);
  const remove = useTakeBack(useDeleteWorkPatternMutation());

  function offerAllowances(answer) {
    setEditing(false);
    setOffers(answer?.matchingAllowances ?? []);
  }
  const [takeBack] = useAction(from => remove({ memberId, from }).then(offerAllowances));

  const workWeekFrom = from => ({
    from,
    name: 'The organization’s work week',
    days: daysOfWorkWeek(workWeekOn(organization, later(from, today))),
  });
  const own = patterns.map(pattern => (pattern.days ? pattern : workWeekFrom(pattern.from)));

  return (
    <>
      <PatternTimeline
        title="Work pattern"
        action={isAdmin && { label: 'Change pattern', onPress: () => setEditing(true) }}
        periods={[workWeekFrom(null), ...own]}
        onTakeBack={isAdmin && takeBack}
      />
      {editing && member && (
        <WorkPatternSheet
          member={member}
          days={(periodOn(own, today) ?? workWeekFrom(null)).days}
          isFirst={patterns.length === 0}
          onSaved={offerAllowances}
          onClose={() => setEditing(false)}
        />
      )}
      {offers.length > 0 && (
        <MatchAllowanceSheet memberId={memberId} offers={offers} onClose={() => setOffers([])} />
      )}
    </>
  );
}

export function WorkPatternSection({ memberId }) {
  return (
    <QueryState query={useGetWorkPatternsQuery(memberId)}>
      {({ items }) => <Patterns memberId={memberId} patterns={items} />}
    </QueryState>
  );
}
