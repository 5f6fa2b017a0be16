import { addDays, earlier, later } from '@awaybook/rules/dates';
import { formatDate } from '@awaybook/rules/format';
import { recoverySchema } from '@awaybook/rules/schemas/requests';
import { useMe } from '../../hooks/useMe';
import { useMarkRecoveredMutation } from '../../services/requests.service';
import { CheckboxField } from '../form/CheckboxField';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { useForm } from '../form/useForm';
import { showToast } from '../ui/toast';
import { NearbyDays } from './NearbyDays';

/** Most people do this on their first day back, unless the expected end came sooner. */
const likelyLastDay = ({ startDate, endDate, expectedEndDate }, today) =>
  endDate ?? later(startDate, earlier(expectedEndDate, addDays(today, -1)));

export function RecoverySheet({ request, onClose }) {
  const { today } = useMe();
  const [markRecovered] = useMarkRecoveredMutation();
  const endDate = likelyLastDay(request, today);
  const endHalf = request.endHalf && endDate === (request.endDate ?? request.expectedEndDate);
  const form = useForm({
    schema: recoverySchema,
    initialValues: { endDate, endHalf },
    async onSubmit(end) {
      await markRecovered({ request, ...end }).unwrap();
      showToast(`Last sick day saved: ${formatDate(end.endDate, today)}`);
      onClose();
    },
  });
  return (
    <FormSheet
      size="small"
      form={form}
      title={request.endDate ? 'Change last sick day' : 'Mark recovered'}
      subtitle={`First sick day: ${formatDate(request.startDate, today)}`}
      submitLabel="Save"
      onClose={onClose}
    >
      <DateField name="endDate" label="Last sick day" min={request.startDate} />
      <NearbyDays days={['Yesterday', 'Today']} min={request.startDate} name="endDate" />
      <CheckboxField name="endHalf" label="Until midday" hint="Back at work that afternoon." />
    </FormSheet>
  );
}
