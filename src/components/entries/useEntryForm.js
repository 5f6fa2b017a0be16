import { isoWeekOf } from '@awaybook/rules/dates';
import { weekLocked } from '@awaybook/rules/errors/hours';
import { refusalOfEntry } from '@awaybook/rules/hours/entries';
import { tallyWeek } from '@awaybook/rules/hours/tally';
import { isLocked } from '@awaybook/rules/hours/weekStates';
import { entrySchema } from '@awaybook/rules/schemas/hours';
import { time } from '@awaybook/rules/schemas/fields';
import { useWeek } from '../../hooks/useWeek';
import { useForm } from '../form/useForm';
import { useSaveEntry } from './useSaveEntry';

const timeSchema = time();
const isTime = value => timeSchema.safeParse(value).success;

const endsByItsStart = ({ start, end }) => isTime(start) && isTime(end) && end <= start;

/**
 * The form of an entry, checked by the server's own rules against what this device knows. It gives
 * the `problem` with the values as they stand, or else the `tally` of the day with them in it.
 */
export function useEntryForm({ initialValues, entry, memberId, mayKeepRunning, draft }) {
  const { save, savedId } = useSaveEntry({ entry, memberId, draft });

  // The switch counts only while it is shown, so that it can't stay on unseen.
  const lastsOverADay = entry?.endsNextDay && !endsByItsStart(entry);
  const offersNextDay = values => Boolean(lastsOverADay) || endsByItsStart(values);
  const toInput = values => ({
    ...values,
    end: values.end ?? (mayKeepRunning ? null : ''),
    endsNextDay: values.endsNextDay && offersNextDay(values),
    breakMinutes: values.breakMinutes ?? 0,
  });

  const form = useForm({
    schema: entrySchema,
    initialValues,
    toInput,
    onSubmit(input) {
      const problem = problemWith(input);
      if (problem) throw problem;
      return save(input);
    },
  });

  const { week, known } = useWeek(isoWeekOf(form.values.date), memberId);
  const others = known.filter(other => other.id !== (entry?.id ?? savedId));
  const problemWith = input =>
    isLocked(week?.status) ? weekLocked(week.status) : input && refusalOfEntry(input, others);

  const typed = entrySchema.safeParse(toInput(form.values)).data;
  const problem = problemWith(typed);
  const day = week?.days.find(({ date }) => date === form.values.date);
  const tally = day && typed && !problem ? tallyWeek([day], [...others, typed]) : undefined;
  const submitLabel = savedId ? 'Saved' : 'Save';
  return {
    form,
    submitLabel,
    day,
    problem,
    tally,
    others,
    offersNextDay: offersNextDay(form.values),
  };
}
