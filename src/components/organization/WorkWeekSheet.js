import { useMe } from '../../hooks/useMe';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { useOrganizationForm } from './useOrganizationForm';
import { WorkWeekFields } from './WorkWeekFields';

export function WorkWeekSheet({ organization: { workDays, dailyHours }, onClose }) {
  const { today } = useMe();
  const form = useOrganizationForm({
    initialValues: { workDays, dailyHours, from: today },
    done: 'Work week saved',
    onClose,
  });
  return (
    <FormSheet title="Change the work week" form={form} submitLabel="Save" onClose={onClose}>
      <WorkWeekFields />
      <DateField name="from" label="From" hint="Earlier days stay as they were counted." />
    </FormSheet>
  );
}
