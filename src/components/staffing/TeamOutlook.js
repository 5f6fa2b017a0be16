import { formatCount, formatRange } from '@awaybook/rules/format';
import { shortageWarning } from '@awaybook/rules/staffing/wording';
import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { Monogram } from '../ui/Monogram';
import { Callout } from '../ui/Callout';
import { MoreItem } from '../ui/MoreItem';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { Status } from '../ui/Status';

const SHOWN_AT_FIRST = 4;

function OverlapRow({ overlap }) {
  const { today } = useMe();
  const { name, startDate, endDate, days, label, pending } = overlap;
  const dates = formatRange(startDate, endDate, today);
  return (
    <ListItem
      left={<Monogram name={name} size={32} />}
      title={name}
      subtitle={`${label} · ${dates}${days === 0.5 ? ', half day' : ''}`}
      right={pending && <Status label="Waiting" tone="warning" />}
    />
  );
}

/** Who else is away during a request, and a warning where that leaves the team short. */
export function TeamOutlook({ outlook, sayWhenClear }) {
  const { today } = useMe();
  const [showsAll, setShowsAll] = useState(false);
  if (!outlook) return null;

  const warning = shortageWarning(outlook, today);
  const shown = showsAll ? outlook.overlaps : outlook.overlaps.slice(0, SHOWN_AT_FIRST);
  const hidden = outlook.overlaps.length - shown.length;
  return (
    <>
      {warning && (
        <Callout tone="warning" icon="users" title={warning.title}>
          {warning.message}
        </Callout>
      )}
      {(shown.length > 0 || sayWhenClear) && (
        <Section title="Who else is away on these days">
          {shown.length === 0 && <ListItem icon="users" title="Nobody else" />}
          {shown.map((overlap, index) => (
            <OverlapRow key={index} overlap={overlap} />
          ))}
          {hidden > 0 && (
            <MoreItem
              title={`Show ${formatCount(hidden, 'more absence')}`}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Section>
      )}
    </>
  );
}
