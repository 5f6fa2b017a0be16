import { formatEntry, formatMinutes } from '@awaybook/rules/hours/wording';
import { createContext, useContext, useDeferredValue } from 'react';
import { memoByValue } from '../../utils/memoByValue';
import { EntryLine, remarksOn, tagsOf } from './EntryLine';
import { RowGestures } from './RowGestures';

const spoken = entry =>
  [
    formatEntry(entry, entry.date),
    formatMinutes(entry.minutes),
    ...tagsOf(entry).map(tag => tag.label),
    ...remarksOn(entry),
  ].join(', ');

// The gestures take several times as long to render as the line. So the line goes past them, and
// they follow when there is time.
const LineContext = createContext(null);
const Line = () => useContext(LineContext);

/** An entry that opens on a press and, with `onDelete`, goes on a swipe to the left. */
export const SwipeableEntry = memoByValue(function SwipeableEntry({
  entry,
  targetMinutes,
  onOpen,
  onDelete,
}) {
  const label = useDeferredValue(spoken(entry), null);
  const line = <EntryLine entry={entry} targetMinutes={targetMinutes} noteLines={2} />;
  if (!label) return line;

  return (
    <LineContext value={line}>
      <RowGestures
        label={label}
        onOpen={() => onOpen(entry)}
        onDelete={onDelete && (() => onDelete(entry))}
      >
        <Line />
      </RowGestures>
    </LineContext>
  );
});
