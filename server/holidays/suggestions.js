// Suggestions from date-holidays, whose data is under CC BY-SA 4.0. It misses one-off days and
// types some real holidays as bank or school ones, so an admin always ticks what is added.
import { addDays, yearOf } from '@awaybook/rules/dates';
import { unknownCountry, unknownRegion } from '@awaybook/rules/errors/holidays';
import { assertNearYear, LIMITS } from '@awaybook/rules/limits';
import { wholeList } from '../db/paging.js';

const HOUR_MS = 3_600_000;
const EVENING_HOUR = 17;

// The library is large and seldom needed, so a process loads it on first use.
const loadLibrary = async () => (await import('date-holidays')).default;

const toList = namesByCode =>
  Object.entries(namesByCode ?? {})
    .map(([code, name]) => ({ code, name }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));

async function readCountries() {
  const Holidays = await loadLibrary();
  const library = new Holidays();
  return toList(library.getCountries('en')).map(country => ({
    ...country,
    regions: toList(library.getStates(country.code, 'en')),
    timeZones: new Holidays(country.code).getTimezones() ?? [],
  }));
}

let knownCountries;
const countries = () => (knownCountries ??= readCountries());

export async function findCountry(code) {
  const country = (await countries()).find(each => each.code === code);
  if (!country) throw unknownCountry();
  return country;
}

/** Countries with their regions, and the `likely` one for a time zone, or null. */
export async function listCountries(timeZone) {
  const all = await countries();
  // Where a small country shares a neighbour's zone, the one with more regions is the better guess.
  const rank = country =>
    (country.timeZones[0] === timeZone ? 1 : 0.5) * (country.regions.length + 1);
  const [likely] = all
    .filter(country => country.timeZones.includes(timeZone))
    .sort((a, b) => rank(b) - rank(a));
  return {
    ...wholeList(all.map(({ timeZones, ...country }) => country)),
    likely: likely?.code ?? null,
  };
}

/** A feast of several days becomes one suggestion for each. */
function toSuggestions({ date, start, end, name, type }) {
  const hour = Number(date.slice(11, 13));
  // The extra hour makes up for a change of the clocks.
  const length = Math.max(1, Math.floor(((end - start) / HOUR_MS + 1) / 24));
  return Array.from({ length }, (_, day) => ({
    date: addDays(date.slice(0, 10), day),
    name: name.slice(0, LIMITS.nameLength),
    part: day === 0 && hour >= 12 ? 'afternoon' : 'full',
    selected: type === 'public' && hour < EVENING_HOUR,
    observance: type === 'observance',
  }));
}

const byImportance = (a, b) => b.selected - a.selected || a.observance - b.observance;

/** One for each date: [{ date, name, part, selected, observance }]. */
export async function suggestHolidays({ today }, { country, region, year }) {
  assertNearYear(year, yearOf(today), 'year');
  const known = await findCountry(country);
  const state = known.regions.find(({ code }) => code.toUpperCase() === region)?.code;
  if (region && !state) throw unknownRegion();

  const Holidays = await loadLibrary();
  return new Holidays(country, state)
    .getHolidays(year, 'en')
    .flatMap(toSuggestions)
    .sort((a, b) => a.date.localeCompare(b.date) || byImportance(a, b))
    .filter(({ date }, index, sorted) => yearOf(date) === year && date !== sorted[index - 1]?.date);
}
