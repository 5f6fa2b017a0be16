import { holidaySchema } from '@awaybook/rules/schemas/holidays';
import { useAction } from '../../hooks/useAction';
import { useDeleteHolidayMutation, useSaveHolidayMutation } from '../../services/holidays.service';
import { PART_OPTIONS } from '../../utils/options';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { SegmentedField } from '../form/SegmentedField';
import { InputField } from '../form/InputField';
import { useForm } from '../form/useForm';
import { useCheckedChange } from '../recounts/useCheckedChange';
import { Button } from '../ui/Button';

/** Edits a holiday, or with none adds one to the calendar. */
export function HolidaySheet({ calendar, holiday, onSaved, onClose }) {
  const { id, name = '', date = null, part = 'full' } = holiday ?? {};
  const save = useCheckedChange(useSaveHolidayMutation());
  const checkedDelete = useCheckedChange(useDeleteHolidayMutation());

  const form = useForm({
    schema: holidaySchema,
    initialValues: { name, date, part },
    toInput: values => ({ ...values, calendarId: calendar.id }),
    async onSubmit(fields) {
      const saved = await save({ id, ...fields }, { done: id ? 'Holiday saved' : 'Holiday added' });
      if (saved) onSaved(saved);
    },
  });
  const [remove, removing] = useAction(async () => {
    const question = {
      title: `Delete ${name}?`,
      message: 'It becomes an ordinary day again.',
      confirmLabel: 'Delete holiday',
      danger: true,
    };
    if (await checkedDelete({ id }, { question, done: 'Holiday deleted' })) onClose();
  });

  return (
    <FormSheet
      title={id ? 'Edit holiday' : 'Add your own holiday'}
      subtitle={calendar.name}
      form={form}
      submitLabel="Save"
      footer={id && <Button variant="danger" title="Delete" busy={removing} onPress={remove} />}
      onClose={onClose}
    >
      <InputField name="name" label="Name" />
      <DateField name="date" label="Date" />
      <SegmentedField name="part" label="Time off" options={PART_OPTIONS} />
    </FormSheet>
  );
}
