import { useMe } from '../../hooks/useMe';
import { FormSheet } from '../form/FormSheet';
import { AppliesFields, isBeingSetUp } from '../workPatterns/AppliesFields';
import { useOrganizationForm } from './useOrganizationForm';
import { WorkWeekFields } from './WorkWeekFields';

export function WorkWeekSheet({ organization, onClose }) {
  const { workDays, dailyHours, workWeeks, createdAt } = organization;
  const { today } = useMe();
  const mayCorrect = workWeeks.length === 1 && isBeingSetUp(createdAt.slice(0, 10), today);
  const form = useOrganizationForm({
    initialValues: { workDays, dailyHours, from: today, allAlong: mayCorrect },
    toInput: ({ allAlong, from, ...workWeek }) => ({ ...workWeek, from: allAlong ? null : from }),
    done: 'Work week saved',
    onClose,
  });
  return (
    <FormSheet title="Change the work week" form={form} submitLabel="Save" onClose={onClose}>
      <WorkWeekFields />
      <AppliesFields
        form={form}
        offersAllAlong={mayCorrect}
        allAlongHint="This corrects the work week that you started with."
      />
    </FormSheet>
  );
}
