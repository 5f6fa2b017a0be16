import { formatPeople } from '@awaybook/rules/format';
import { useState } from 'react';
import { MoveMembersSheet } from '../members/MoveMembersSheet';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { IconAction } from '../ui/IconAction';
import { ListItem } from '../ui/ListItem';
import { Stack } from '../ui/Stack';
import { CalendarSheet } from './CalendarSheet';

function describeUse({ isDefault, size }, isOnlyOne) {
  if (isOnlyOne) return 'For everyone';
  const people = size > 0 ? formatPeople(size) : 'Nobody yet';
  return isDefault ? `${people} · new members start here` : people;
}

export function CalendarList({ calendars, chosen, onChoose }) {
  const [sheet, setSheet] = useState(null);
  const [moving, setMoving] = useState(false);
  const isOnlyOne = calendars.length === 1;

  function show(calendar) {
    setSheet(null);
    onChoose(calendar);
  }

  return (
    <Stack gap="sm">
      <Section
        title="Calendars"
        note={isOnlyOne && 'People in another country or region need a calendar of their own.'}
        action={{ label: 'Add a calendar', onPress: () => setSheet({}) }}
      >
        {calendars.map(calendar => (
          <ListItem
            key={calendar.id}
            title={calendar.name}
            subtitle={describeUse(calendar, isOnlyOne)}
            selected={!isOnlyOne && calendar === chosen}
            icon={!isOnlyOne && (calendar === chosen ? 'check-circle' : 'circle')}
            chevron={false}
            onPress={isOnlyOne ? undefined : () => onChoose(calendar)}
            actions={
              <IconAction
                icon="edit-2"
                size={18}
                label={`Edit ${calendar.name}`}
                onPress={() => setSheet({ calendar })}
              />
            }
          />
        ))}
      </Section>
      {!isOnlyOne && (
        <Button
          variant="secondary"
          icon="user-plus"
          title={`Add people to ${chosen.name}`}
          onPress={() => setMoving(true)}
        />
      )}
      {moving && (
        <MoveMembersSheet
          field="holidayCalendarId"
          to={chosen}
          subtitle="They follow this calendar from today"
          onClose={() => setMoving(false)}
        />
      )}
      {sheet && (
        <CalendarSheet calendar={sheet.calendar} onSaved={show} onClose={() => setSheet(null)} />
      )}
    </Stack>
  );
}
