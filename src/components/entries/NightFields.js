import { addDays, nextDay } from '@awaybook/rules/dates';
import { formatAs } from '@awaybook/rules/format';
import { mayMeanLastNight } from '@awaybook/rules/hours/usualDay';
import { deviceNow } from '../../utils/deviceNow';
import { SwitchField } from '../form/SwitchField';
import { Callout } from '../ui/Callout';

const weekday = date => formatAs(date, 'EEEE');

/** What a shift across midnight adds to the form. `others` are the person's other entries. */
export function NightFields({ form: { values, setValues }, others }) {
  const { date, start } = values;
  const toLastNight = () => setValues({ ...values, date: addDays(date, -1), endsNextDay: true });
  return (
    <>
      <SwitchField
        name="endsNextDay"
        label="Ends the next day"
        hint={`It ends on ${weekday(nextDay(date))} and counts for ${weekday(date)}.`}
      />
      {mayMeanLastNight(values, deviceNow(), others) && (
        <Callout icon="moon" action={{ label: 'It was last night', onPress: toLastNight }}>
          With today’s date, this shift is still to come at {start}.
        </Callout>
      )}
    </>
  );
}
