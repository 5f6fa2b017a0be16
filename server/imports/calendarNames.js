// The names by which a file may call a holiday calendar.
import { groupBy } from '@awaybook/rules/lists';
import { spellingOf } from './words.js';

/** "DE", "Germany" and "Deutschland"; "GB", "United Kingdom" and "UK". */
function namesOfCountry(code) {
  const { language } = new Intl.Locale('und', { region: code }).maximize();
  const nameIn = (locale, style) =>
    new Intl.DisplayNames(locale, { type: 'region', style }).of(code);
  return [code, nameIn('en', 'long'), nameIn('en', 'short'), nameIn(language ?? 'en', 'long')];
}

/** Map(spelling → { id, name }). A calendar also goes by its country, unless another shares it. */
export function calendarsBySpelling(calendars) {
  const ofCountries = [...groupBy(calendars, calendar => calendar.country)]
    .filter(([country, sharing]) => country && sharing.length === 1)
    .flatMap(([country, [calendar]]) => namesOfCountry(country).map(text => [text, calendar]));
  const own = calendars.map(calendar => [calendar.name, calendar]);
  return new Map(
    [...ofCountries, ...own].map(([text, { id, name }]) => [spellingOf(text), { id, name }]),
  );
}
