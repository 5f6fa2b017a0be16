import { leaveYearOf, leaveYearRange } from '@awaybook/rules/balances/leaveYears';
import { formatAs } from '@awaybook/rules/format';
import { useMe } from '../../hooks/useMe';
import { MONTH_OPTIONS } from '../../utils/options';
import { FormSheet } from '../form/FormSheet';
import { OptionField } from '../form/OptionField';
import { Text } from '../ui/Text';
import { useOrganizationForm } from './useOrganizationForm';

const inFull = date => formatAs(date, 'd MMMM yyyy');

export function LeaveYearSheet({ organization: { leaveYearStartMonth }, onClose }) {
  const { today } = useMe();
  const form = useOrganizationForm({
    initialValues: { leaveYearStartMonth },
    done: 'Leave year saved',
    onClose,
  });
  const month = form.values.leaveYearStartMonth;
  const { from, to } = leaveYearRange(leaveYearOf(today, month), month);
  return (
    <FormSheet title="Leave year" size="small" form={form} submitLabel="Save" onClose={onClose}>
      <Text tone="soft">
        Everyone gets a new allowance when a leave year starts. Once leave has been booked, the
        month is fixed.
      </Text>
      <OptionField
        name="leaveYearStartMonth"
        label="Starts in"
        options={MONTH_OPTIONS}
        hint={`This one runs from ${inFull(from)} to ${inFull(to)}.`}
      />
    </FormSheet>
  );
}
