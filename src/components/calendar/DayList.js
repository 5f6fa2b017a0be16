import { formatWithPart } from '@awaybook/rules/format';
import { useState } from 'react';
import { Callout } from '../ui/Callout';
import { BlankSlate } from '../ui/BlankSlate';
import { MoreItem } from '../ui/MoreItem';
import { Section } from '../ui/Section';
import { AbsenceRow } from './AbsenceRow';
import { calendarsOf, keyOfItem } from './calendarDays';

const AT_ONCE = 30;

function People({ title, items }) {
  const [limit, setLimit] = useState(AT_ONCE);
  if (items.length === 0) return null;
  return (
    <Section title={items.length > 3 ? `${title} · ${items.length}` : title}>
      {items.slice(0, limit).map(item => (
        <AbsenceRow key={keyOfItem(item)} item={item} />
      ))}
      {items.length > limit && (
        <MoreItem
          title="Show more"
          value={items.length - limit}
          onPress={() => setLimit(limit * 3)}
        />
      )}
    </Section>
  );
}

function Holidays({ own, local }) {
  if (own) {
    return (
      <Callout tone="warning" icon="flag" title={formatWithPart(own.name, own.part)}>
        {local.length > 0 ? `A holiday for ${calendarsOf(local)}` : 'A holiday'}
      </Callout>
    );
  }
  return local.map(({ name, part, calendar }) => (
    <Callout key={calendar} tone="neutral" icon="flag" title={formatWithPart(name, part)}>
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
        <Section>
          <BlankSlate
            icon="users"
            title={filtered ? 'Nobody has this type booked' : 'Nobody is away'}
          />
        </Section>
      )}
    </>
  );
}
