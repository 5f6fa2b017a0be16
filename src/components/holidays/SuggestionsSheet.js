import { yearOf } from '@awaybook/rules/dates';
import { formatCount } from '@awaybook/rules/format';
import { distinct } from '@awaybook/rules/lists';
import { holidayBatchSchema } from '@awaybook/rules/schemas/holidays';
import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import {
  useAddHolidaysMutation,
  useGetHolidayCountriesQuery,
  useGetHolidaysInfiniteQuery,
  useGetHolidaySuggestionsQuery,
} from '../../services/holidays.service';
import { itemsOf } from '../../services/paging';
import { FieldFrame } from '../form/FieldFrame';
import { FormSheet } from '../form/FormSheet';
import { useForm } from '../form/useForm';
import { useCheckedChange } from '../recounts/useCheckedChange';
import { Columns } from '../ui/Columns';
import { QueryState } from '../ui/QueryState';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Select } from '../ui/Select';
import { SuggestionList } from './SuggestionList';

const toOption = ({ code, name }) => ({ value: code, label: name });

function PlaceFields({ countries, place: { country, region }, onChange }) {
  const regions = countries.find(({ code }) => code === country)?.regions ?? [];
  return (
    <Columns gap="lg">
      <FieldFrame label="Country">
        <Select
          label="Country"
          options={countries.map(toOption)}
          value={country}
          onChange={code => onChange({ country: code, region: null })}
        />
      </FieldFrame>
      {regions.length > 0 && (
        <FieldFrame label="Region">
          <Select
            label="Region"
            options={[{ value: null, label: 'The whole country' }, ...regions.map(toOption)]}
            value={region}
            onChange={code => onChange({ country, region: code })}
          />
        </FieldFrame>
      )}
    </Columns>
  );
}

function YearField({ year, onChange }) {
  const present = yearOf(useMe().today);
  const years = distinct([year, present, present + 1]).sort();
  const options = years.map(value => ({ value, label: String(value) }));
  return <SegmentedControl label="Year" options={options} value={year} onChange={onChange} />;
}

/** The country that a calendar is named after, or else the one that the time zone suggests. */
function likelyCountry(calendar, { items, likely }) {
  const called = calendar.name.toUpperCase().replace(/^UK$/, 'GB').replace(/^USA$/, 'US');
  return (
    items.find(({ code, name }) => [code, name.toUpperCase()].includes(called))?.code ?? likely
  );
}

export function SuggestionsSheet({ calendar, year, onYearChange, onClose }) {
  const [{ country, region, ticks }, setChoice] = useState({
    country: calendar.country,
    region: calendar.region,
    ticks: {},
  });
  const countries = useGetHolidayCountriesQuery();
  const place = {
    country: country ?? (countries.data && likelyCountry(calendar, countries.data)),
    region,
  };
  const suggestions = useGetHolidaySuggestionsQuery({ ...place, year }, { skip: !place.country });
  const present = itemsOf(
    useGetHolidaysInfiniteQuery({ calendarId: calendar.id, year }).currentData,
  );

  const days = (suggestions.currentData?.items ?? []).map(day => ({
    ...day,
    added: present.some(holiday => holiday.date === day.date),
    ticked: ticks[day.date] ?? day.selected,
  }));
  const holidays = days.filter(day => day.ticked && !day.added);
  const counted = formatCount(holidays.length, 'holiday');

  const add = useCheckedChange(useAddHolidaysMutation());
  const form = useForm({
    schema: holidayBatchSchema,
    initialValues: {},
    toInput: () => ({ calendarId: calendar.id, ...place, holidays }),
    onSubmit: async batch => (await add(batch, { done: `${counted} added` })) && onClose(),
  });
  const tick = (date, ticked) => setChoice({ ...place, ticks: { ...ticks, [date]: ticked } });

  return (
    <FormSheet
      title={`Public holidays in ${year}`}
      subtitle={!calendar.isDefault && calendar.name}
      form={form}
      submitLabel={holidays.length > 0 ? `Add ${counted}` : 'Add holidays'}
      submitDisabled={holidays.length === 0}
      onClose={onClose}
    >
      <QueryState query={countries}>
        {({ items }) => (
          <PlaceFields
            countries={items}
            place={place}
            onChange={other => setChoice({ ...other, ticks: {} })}
          />
        )}
      </QueryState>
      <YearField year={year} onChange={onYearChange} />
      {place.country && (
        <QueryState query={suggestions}>
          {() => <SuggestionList days={days} onTick={tick} />}
        </QueryState>
      )}
    </FormSheet>
  );
}
