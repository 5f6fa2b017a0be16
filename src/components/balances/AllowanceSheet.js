import { leaveYearName } from '@awaybook/rules/balances/leaveYears';
import { policyFor } from '@awaybook/rules/balances/policies';
import { formatDays } from '@awaybook/rules/format';
import { allowanceSchema } from '@awaybook/rules/schemas/balances';
import { useMe } from '../../hooks/useMe';
import { useSetAllowanceMutation } from '../../services/balances.service';
import { useGetLeaveTypesQuery } from '../../services/leaveTypes.service';
import { FormSheet } from '../form/FormSheet';
import { NumberField } from '../form/NumberField';
import { SegmentedField } from '../form/SegmentedField';
import { useForm } from '../form/useForm';
import { showToast } from '../ui/toast';
import { BalanceField, chosenBalance } from './BalanceField';
import { LeaveYearField } from './LeaveYearField';

const CHOICES = [
  { value: true, label: 'Personal' },
  { value: false, label: 'Same as everyone' },
];

function describeReach({ planned }, year, startMonth) {
  const next = planned.find(({ fromYear }) => fromYear > year);
  return next
    ? `It runs until ${leaveYearName(next.fromYear, startMonth)}, which has its own figure.`
    : 'It runs on into later years.';
}

export function AllowanceSheet({ member: { memberId, memberName }, balances, onClose }) {
  const startMonth = useMe().organization.leaveYearStartMonth;
  const { data: types } = useGetLeaveTypesQuery();
  const [setAllowance] = useSetAllowanceMutation();
  const [{ leaveTypeId, year, basis, name }] = balances;
  const form = useForm({
    schema: allowanceSchema,
    initialValues: { leaveTypeId, year, personal: true, days: basis.fullDays },
    // An empty box must be refused, not read as "same as everyone".
    toInput: ({ personal, days, ...values }) => ({
      ...values,
      days: personal ? days ?? NaN : null,
    }),
    async onSubmit(allowance) {
      await setAllowance({ ...allowance, memberId }).unwrap();
      showToast('Allowance saved');
      onClose();
    },
  });
  const { values, setFieldValue } = form;
  const type = types?.items.find(({ id }) => id === values.leaveTypeId);
  const standard = type && formatDays(policyFor(type, values.year).yearlyAllowanceDays);

  return (
    <FormSheet
      title={balances.length > 1 ? 'Personal allowance' : `${name} allowance`}
      subtitle={memberName}
      form={form}
      submitLabel="Save allowance"
      onClose={onClose}
    >
      <BalanceField
        label="Leave type"
        balances={balances}
        onChange={id => setFieldValue('days', chosenBalance(balances, id).basis.fullDays)}
      />
      <SegmentedField
        name="personal"
        label="Allowance"
        options={CHOICES}
        hint={standard && `Everyone else gets ${standard} a year.`}
      />
      {values.personal && (
        <NumberField
          name="days"
          label="Days a year"
          hint="For a full year. Someone who joins or leaves gets their share of it."
        />
      )}
      <LeaveYearField
        name="year"
        also={[year]}
        hint={describeReach(
          chosenBalance(balances, values.leaveTypeId).basis,
          values.year,
          startMonth,
        )}
      />
    </FormSheet>
  );
}
