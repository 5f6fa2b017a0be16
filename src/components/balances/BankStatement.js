import { yearOf } from '@awaybook/rules/dates';
import { distinct } from '@awaybook/rules/lists';
import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { BlankSlate } from '../ui/BlankSlate';
import { Stepper } from '../ui/Stepper';
import { Statement } from './Statement';
import { useStatementRows } from './useStatementRows';

const rowYear = row => yearOf(row.line.date);

const broughtForward = ({ total }, year) => ({
  id: 'brought forward',
  line: { amount: 0 },
  title: 'Brought forward',
  when: `Before ${year}`,
  total,
});

/** The time bank never starts afresh, so its statement is shown a calendar year at a time. */
export function BankStatement({ bank }) {
  const { today } = useMe();
  const rows = useStatementRows(bank);
  const [wanted, setYear] = useState(yearOf(today));
  if (rows.length === 0) {
    return (
      <BlankSlate
        icon="clock"
        title="Nothing in the time bank yet"
        message="Each week appears here once it has been submitted and approved."
      />
    );
  }

  const years = distinct(rows.map(rowYear));
  const year = years.findLast(each => each <= wanted) ?? years[0];
  const stepTo = offset => {
    const other = years[years.indexOf(year) + offset];
    return other && (() => setYear(other));
  };
  const last = rows.findLast(row => rowYear(row) < year);
  const inYear = rows.filter(row => rowYear(row) === year);
  return (
    <>
      {years.length > 1 && (
        <Stepper title={String(year)} unit="year" onPrevious={stepTo(-1)} onNext={stepTo(1)} />
      )}
      <Statement rows={last ? [broughtForward(last, year), ...inYear] : inYear} />
    </>
  );
}
