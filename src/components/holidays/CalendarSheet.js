import { calendarSchema } from '@awaybook/rules/schemas/holidays';
import { useAction } from '../../hooks/useAction';
import {
  useDeleteHolidayCalendarMutation,
  useSaveHolidayCalendarMutation,
} from '../../services/holidays.service';
import { FormSheet } from '../form/FormSheet';
import { InputField } from '../form/InputField';
import { useForm } from '../form/useForm';
import { Button } from '../ui/Button';

const NEW_HINT = 'For people in another country or region.';

/** Renames a holiday calendar, or with none adds one. */
export function CalendarSheet({ calendar, onSaved, onClose }) {
  const { id, name = '', inUse } = calendar ?? {};
  const [save] = useSaveHolidayCalendarMutation();
  const [sendDelete] = useDeleteHolidayCalendarMutation();
  const form = useForm({
    schema: calendarSchema,
    initialValues: { name },
    onSubmit: fields =>
      save({ id, ...fields })
        .unwrap()
        .then(onSaved),
  });
  const [remove, removing] = useAction(() => sendDelete({ id }).unwrap().then(onClose), {
    ask: {
      title: `Delete ${name}?`,
      message: 'Its holidays are deleted with it.',
      confirmLabel: 'Delete calendar',
      danger: true,
    },
    done: 'Calendar deleted',
  });

  return (
    <FormSheet
      title={id ? 'Edit calendar' : 'New holiday calendar'}
      size="small"
      form={form}
      submitLabel="Save"
      footer={
        id && !inUse && <Button variant="danger" title="Delete" busy={removing} onPress={remove} />
      }
      onClose={onClose}
    >
      <InputField name="name" label="Name" hint={id ? undefined : NEW_HINT} />
    </FormSheet>
  );
}
