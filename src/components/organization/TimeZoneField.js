import { OptionField } from '../form/OptionField';

/** "New York" for America/New_York. */
export const cityOf = timeZone => timeZone.split('/').at(-1).replace(/_/g, ' ');

export function TimeZoneField({ zones, hint }) {
  const isDevices = option => option.value === zones.device;
  const options = zones.items
    .map(({ timeZone, name }) => ({
      value: timeZone,
      label: cityOf(timeZone),
      note: `${name} · ${timeZone.replace(/_/g, ' ')}`,
    }))
    .sort((a, b) => isDevices(b) - isDevices(a) || (a.label < b.label ? -1 : 1));
  return (
    <OptionField
      name="timeZone"
      label="Time zone"
      placeholder="Choose a nearby city"
      options={options}
      hint={hint}
    />
  );
}
