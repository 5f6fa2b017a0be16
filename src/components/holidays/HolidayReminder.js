import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { useSaveHolidayCalendarMutation } from '../../services/holidays.service';
import { IconAction } from '../ui/IconAction';
import { ListItem } from '../ui/ListItem';

/** Tells an admin that a calendar in use has no holidays for a year. */
export function HolidayReminder({ calendar: { id, name, year } }) {
  const navigation = useNavigation();
  const [save] = useSaveHolidayCalendarMutation();
  const [dismiss] = useAction(() => save({ id, quietYear: year }).unwrap());
  return (
    <ListItem
      icon="flag"
      title={`Add the holidays for ${year}`}
      subtitle={`“${name}” has none yet, so they would cost leave.`}
      chevron={false}
      onPress={() =>
        navigation.navigate('Holidays', { calendar: id, year: String(year), add: 'public' })
      }
      actions={
        <IconAction icon="x" label={`Stop reminding about ${name} in ${year}`} onPress={dismiss} />
      }
    />
  );
}
