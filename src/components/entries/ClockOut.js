import { formatDate } from '@awaybook/rules/format';
import {
  LONGEST_WITHOUT_BREAK,
  minutesOnClock,
  stopClock,
  wasLeftRunning,
} from '@awaybook/rules/hours/clock';
import { measureEntry, refusalOfEntry } from '@awaybook/rules/hours/entries';
import { formatMinutes } from '@awaybook/rules/hours/wording';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useDeviceNow } from '../../hooks/useDeviceNow';
import { deleteEntry, saveEntry } from '../../store/queue/actions';
import { deviceNow } from '../../utils/deviceNow';
import { Button } from '../ui/Button';
import { ListItem } from '../ui/ListItem';
import { Lozenge } from '../ui/Lozenge';
import { showToast } from '../ui/toast';
import { UNSENT_TAG } from '../weeks/EntryLine';

const formatElapsed = minutes =>
  minutes < 1 ? 'Just started' : `${formatMinutes(minutes)} so far`;

export function ClockOut({ clock, known, onBreakMissing }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const now = useDeviceNow();
  const edit = end => navigation.navigate('LogHours', { id: clock.id, date: clock.date, end });

  function followUp(minutes) {
    if (minutes > LONGEST_WITHOUT_BREAK && !clock.breakMinutes) return onBreakMissing(clock.id);
    showToast(`${formatMinutes(minutes)} logged`, {
      action: { label: clock.breakMinutes ? 'Edit' : 'Add a break', onPress: () => edit() },
    });
  }

  const [clockOut] = useAction(async () => {
    // What is shown may lag behind, as just after the phone has woken.
    const pressedAt = deviceNow();
    const values = stopClock(clock, pressedAt);
    if (minutesOnClock(clock, pressedAt) === 0) {
      await dispatch(deleteEntry(clock));
      showToast('That was under a minute, so nothing was logged', { tone: 'info' });
    } else if (refusalOfEntry(values, known)) {
      edit(values.end);
    } else {
      await dispatch(saveEntry({ values, entry: clock }));
      followUp(measureEntry(values).minutes);
    }
  });

  if (wasLeftRunning(clock, now)) {
    return (
      <ListItem
        title="The clock was left running"
        subtitle={`Since ${clock.start} on ${formatDate(clock.date, now.date)}`}
        right={<Button small title="Set the end" onPress={edit} />}
      />
    );
  }
  return (
    <ListItem
      title={`Clocked in at ${clock.start}`}
      subtitle={formatElapsed(minutesOnClock(clock, now))}
      right={<Button small icon="square" title="Clock out" onPress={clockOut} />}
    >
      {clock.unsent ? <Lozenge {...UNSENT_TAG} /> : null}
    </ListItem>
  );
}
