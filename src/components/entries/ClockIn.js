import { startClock } from '@awaybook/rules/hours/clock';
import { usualDayOn } from '@awaybook/rules/hours/usualDay';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { saveEntry } from '../../store/queue/actions';
import { deviceNow } from '../../utils/deviceNow';
import { Button } from '../ui/Button';
import { ListItem } from '../ui/ListItem';

export function ClockIn({ week, known }) {
  const dispatch = useDispatch();
  const [clockIn] = useAction(() => {
    const now = deviceNow();
    const [{ location }] = usualDayOn(now.date, week.days, known);
    return dispatch(saveEntry({ values: startClock(now, location) }));
  });
  return (
    <ListItem
      title="Starting work?"
      subtitle="Let the clock count."
      right={<Button small variant="secondary" icon="play" title="Clock in" onPress={clockIn} />}
    />
  );
}
