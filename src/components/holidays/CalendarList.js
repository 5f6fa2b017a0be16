import { useState } from 'react';
import { Group } from '../ui/Group';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { CalendarSheet } from './CalendarSheet';

function describeUse({ isDefault, inUse }, isOnlyOne) {
  if (isDefault) return isOnlyOne ? 'For everyone' : 'For all who have no other';
  return inUse ? 'For those given it' : 'Nobody follows it yet';
}

export function CalendarList({ calendars, chosen, onChoose }) {
  const [sheet, setSheet] = useState(null);
  const isOnlyOne = calendars.length === 1;

  function show(calendar) {
    setSheet(null);
    onChoose(calendar);
  }

  return (
    <>
      <Group title="Calendars" action={{ label: 'New calendar', onPress: () => setSheet({}) }}>
        {calendars.map(calendar => (
          <Row
            key={calendar.id}
            title={calendar.name}
            subtitle={describeUse(calendar, isOnlyOne)}
            selected={!isOnlyOne && calendar === chosen}
            icon={!isOnlyOne && (calendar === chosen ? 'check-circle' : 'circle')}
            chevron={false}
            onPress={isOnlyOne ? undefined : () => onChoose(calendar)}
            actions={
              <IconButton
                icon="edit-2"
                size={18}
                label={`Edit ${calendar.name}`}
                onPress={() => setSheet({ calendar })}
              />
            }
          />
        ))}
      </Group>
      {sheet && (
        <CalendarSheet calendar={sheet.calendar} onSaved={show} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
