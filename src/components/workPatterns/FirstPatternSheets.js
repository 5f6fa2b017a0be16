import { daysOfWorkWeek } from '@awaybook/rules/workPatterns';
import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { MatchAllowanceSheet } from './MatchAllowanceSheet';
import { WorkPatternSheet } from './WorkPatternSheet';

/** Asks for the working days of someone who was just added, then offers the matching allowance. */
export function FirstPatternSheets({ memberId, name, onClose }) {
  const { organization, today } = useMe();
  const [offers, setOffers] = useState(null);
  if (offers) return <MatchAllowanceSheet memberId={memberId} offers={offers} onClose={onClose} />;
  return (
    <WorkPatternSheet
      isFirst
      member={{ id: memberId, name, addedOn: today }}
      days={daysOfWorkWeek(organization)}
      onSaved={({ matchingAllowances }) =>
        matchingAllowances.length > 0 ? setOffers(matchingAllowances) : onClose()
      }
      onClose={onClose}
    />
  );
}
