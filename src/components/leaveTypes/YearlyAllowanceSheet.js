import { yearlyAllowanceSchema } from '@awaybook/rules/schemas/leaveTypes';
import { useSaveLeaveTypeMutation } from '../../services/leaveTypes.service';
import { FormSheet } from '../form/FormSheet';
import { NumberField } from '../form/NumberField';
import { useForm } from '../form/useForm';
import { showToast } from '../ui/toast';

/** Asks only for a type's first allowance, where its lack is met. TypeSheet has all the rest. */
export function YearlyAllowanceSheet({ type, onClose }) {
  const [change] = useSaveLeaveTypeMutation();
  const form = useForm({
    schema: yearlyAllowanceSchema,
    initialValues: { yearlyAllowanceDays: null },
    async onSubmit(allowance) {
      await change({ id: type.id, ...allowance }).unwrap();
      onClose();
      showToast('Allowance saved');
    },
  });
  return (
    <FormSheet
      size="small"
      title="Yearly allowance"
      subtitle={type.name}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <NumberField
        autoFocus
        name="yearlyAllowanceDays"
        label="Days a year"
        unit="days"
        hint="For a full-timer, not counting public holidays. Carry-over is under Settings, in Leave types."
      />
    </FormSheet>
  );
}
