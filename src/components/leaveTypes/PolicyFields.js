import { POLICY_FIELDS, policyFor } from '@awaybook/rules/balances/policies';
import { nthMonthName } from '@awaybook/rules/balances/wording';
import { useMe } from '../../hooks/useMe';
import { LeaveYearField } from '../balances/LeaveYearField';
import { NumberField } from '../form/NumberField';
import { SegmentedField } from '../form/SegmentedField';
import { OptionField } from '../form/OptionField';
import { SwitchField } from '../form/SwitchField';
import { Columns } from '../ui/Columns';
import { toValues } from './typeValues';

const ACCRUALS = [
  { value: 'yearly', label: 'All at once' },
  { value: 'monthly', label: 'Month by month' },
];

const deadlinesFrom = startMonth => [
  { value: null, label: 'No deadline' },
  ...Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: `End of ${nthMonthName(index + 1, startMonth)}`,
  })),
];

/** The part of a type that can differ from one leave year to the next. */
export function PolicyFields({ type, form: { values, setFieldValue } }) {
  const startMonth = useMe().organization.leaveYearStartMonth;

  // Another year brings its own values along, except where something has been changed.
  function followYear(year) {
    const [shown, next] = [values.fromYear, year].map(each => toValues(policyFor(type, each)));
    for (const field of [...POLICY_FIELDS, 'carriesOver']) {
      if (values[field] === shown[field]) setFieldValue(field, next[field]);
    }
  }

  return (
    <>
      <Columns always>
        <NumberField name="yearlyAllowanceDays" label="Days a year" />
        {type.id && (
          <LeaveYearField
            name="fromYear"
            also={type.policies.slice(1).map(policy => policy.fromYear)}
            onChange={followYear}
          />
        )}
      </Columns>
      <SegmentedField name="accrual" label="The days are given" options={ACCRUALS} />
      <SwitchField name="carriesOver" label="Unused days carry over" />
      {values.carriesOver && (
        <Columns always weights={[2, 3]}>
          <NumberField name="carryOverMaxDays" label="At most" unit="days" />
          <OptionField
            name="carryOverMonths"
            label="Take them by"
            options={deadlinesFrom(startMonth)}
          />
        </Columns>
      )}
    </>
  );
}
