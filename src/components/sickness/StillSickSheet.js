import { later, nextDay } from '@awaybook/rules/dates';
import { formatDate } from '@awaybook/rules/format';
import { extensionSchema } from '@awaybook/rules/schemas/requests';
import { lastDateOf } from '@awaybook/rules/coverage';
import { useMe } from '../../hooks/useMe';
import { useExtendSicknessMutation } from '../../services/requests.service';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { useForm } from '../form/useForm';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';
import { NO_END_HINT, NO_END_LABEL } from './expectedEnd';
import { NearbyDays } from './NearbyDays';

export function StillSickSheet({ request, onClose }) {
  const { today } = useMe();
  const [extendSickness] = useExtendSicknessMutation();
  const soonest = later(request.startDate, today);
  const form = useForm({
    schema: extensionSchema,
    initialValues: { expectedEndDate: later(today, nextDay(lastDateOf(request, today))) },
    async onSubmit({ expectedEndDate }) {
      await extendSickness({ request, expectedEndDate }).unwrap();
      showToast('Sick report updated');
      onClose();
    },
  });
  const { expectedEndDate } = form.values;
  return (
    <FormSheet
      size="small"
      form={form}
      title="Still sick"
      subtitle={`First sick day: ${formatDate(request.startDate, today)}`}
      submitLabel="Save"
      onClose={onClose}
    >
      <DateField
        name="expectedEndDate"
        label="Expected last day"
        placeholder={NO_END_LABEL}
        min={soonest}
      />
      <NearbyDays
        days={['Today', 'Tomorrow']}
        more={[{ label: NO_END_LABEL, value: null }]}
        min={soonest}
        name="expectedEndDate"
      />
      <Text variant="small">
        {expectedEndDate ? 'Later days count as sick only if you move this again.' : NO_END_HINT}
      </Text>
    </FormSheet>
  );
}
