import { formatDate } from '@awaybook/rules/format';
import { useMe } from '../../hooks/useMe';
import { useCheckedChange } from '../recounts/useCheckedChange';

/** Asks, then deletes the work week or pattern that begins on `from`. Resolves as useCheckedChange. */
export function useTakeBack(deletion) {
  const { today } = useMe();
  const remove = useCheckedChange(deletion);
  return period =>
    remove(period, {
      question: {
        title: `Take back the change of ${formatDate(period.from, today)}?`,
        message: 'The days and hours from before it run on instead.',
        confirmLabel: 'Take it back',
        danger: true,
      },
      done: 'Change taken back',
    });
}
