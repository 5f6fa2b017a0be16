import { leaveYearName, leaveYearOf } from '@awaybook/rules/balances/leaveYears';
import { distinct } from '@awaybook/rules/lists';
import { useMe } from '../../hooks/useMe';
import { OptionField } from '../form/OptionField';

const NOTES = { '-1': 'Last year', 0: 'This year. Earlier years stay as they are', 1: 'Next year' };

/** The leave year from which a change applies: one around now, or one of `also`. */
export function LeaveYearField({ also = [], ...props }) {
  const { today, organization } = useMe();
  const startMonth = organization.leaveYearStartMonth;
  const current = leaveYearOf(today, startMonth);
  const options = distinct([current - 1, current, current + 1, current + 2, ...also])
    .sort()
    .map(year => ({
      value: year,
      label: leaveYearName(year, startMonth),
      note: NOTES[year - current],
    }));
  return <OptionField label="From the leave year" options={options} {...props} />;
}
