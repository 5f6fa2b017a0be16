import { useState } from 'react';
import { Callout } from '../ui/Callout';
import { EmptyState } from '../ui/EmptyState';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { AbsenceRow } from './AbsenceRow';
import { calendarsOf, keyOfItem, withPart } from './calendarDays';

const AT_ONCE = 30;

function People({ title, items }) {
  const [limit, setLimit] = useState(AT_ONCE);
  if (items.length === 0) return null;
  return (
    <Group title={items.length > 3 ? `${title} · ${items.length}` : title}>
      {items.slice(0, limit).map(item => (
        <AbsenceRow key={keyOfItem(item)} item={item} />
      ))}
      {items.length > limit && (
        <Row
          icon="chevron-down"
          title="Show more"
          value={items.length - limit}
          chevron={false}
          onPress={() => setLimit(limit * 3)}
        />
      )}
    </Group>
  );
}

function Holidays({ own, local }) {
  if (own) {
    return (
      <Callout tone="warning" icon="flag" title={withPart(own.name, own.part)}>
        {local.length > 0 ? `A holiday for ${calendarsOf(local)}` : 'A holiday'}
      </Callout>
    );
  }
  return local.map(({ name, part, calendar }) => (
    <Callout key={calendar} tone="neutral" icon="flag" title={withPart(name, part)}>
      A holiday for {calendar}
    </Callout>
  ));
}

export function DayList({ day: { items, holiday, localHolidays }, filtered }) {
  return (
    <>
      <Holidays own={holiday} local={localHolidays} />
      <People title="Away" items={items.filter(item => !item.working)} />
      <People title="Working at home" items={items.filter(item => item.working)} />
      {items.length + localHolidays.length === 0 && !holiday && (
        <Group>
          <EmptyState
            icon="users"
            title={filtered ? 'Nobody has this type booked' : 'Nobody is away'}
          />
        </Group>
      )}
    </>
  );
}
