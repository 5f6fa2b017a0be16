import { formatDate } from '@awaybook/rules/format';
import { useMe } from '../../hooks/useMe';
import { Status } from '../ui/Status';

export const PLACE_LOOKS = {
  in: { label: 'In', tone: 'success' },
  home: { label: 'At home', tone: 'info' },
  away: { label: 'Away', tone: 'warning' },
  off: { label: 'Day off', tone: 'neutral' },
};

function describe({ place, label, part, until, holiday, startDate }, today) {
  if (startDate) return `Starts ${formatDate(startDate, today)}`;
  if (place !== 'away') return holiday ?? PLACE_LOOKS[place].label;
  if (until === today) return part === 'full' ? label : `${label} this ${part}`;
  return `${label}${part === 'afternoon' ? ' from midday' : ''} until ${formatDate(until, today)}`;
}

/** Where someone is today. */
export function Presence({ presence }) {
  const { today } = useMe();
  return <Status label={describe(presence, today)} tone={PLACE_LOOKS[presence.place].tone} />;
}
