import { useState } from 'react';
import { YearlyAllowanceSheet } from '../leaveTypes/YearlyAllowanceSheet';
import { Callout } from '../ui/Callout';

/** What is far easier to get right before the import than after it. */
export function ImportAdvice({ steps: { preview, readColumnAs, readAgain } }) {
  const [typeToSet, setTypeToSet] = useState(null);
  const { columns, lackingAllowance } = preview;
  const places =
    !columns.some(({ field }) => field === 'holidayCalendar') &&
    columns.find(column => column.namesPlaces);

  function closeSheet() {
    setTypeToSet(null);
    readAgain();
  }

  return (
    <>
      {lackingAllowance.map(type => (
        <Callout
          key={type.id}
          tone="warning"
          title={`${type.name} has no yearly allowance yet`}
          action={{ label: 'Set the allowance', onPress: () => setTypeToSet(type) }}
        >
          Set it before you import. Set afterwards, it would come on top of the days left.
        </Callout>
      ))}
      {places && (
        <Callout
          icon="flag"
          title={`Do holidays differ by “${places.heading}”?`}
          action={{
            label: 'Give each its own calendar',
            onPress: () => readColumnAs(places.index, 'holidayCalendar'),
          }}
        >
          Otherwise everyone new gets the same holidays.
        </Callout>
      )}
      {typeToSet && <YearlyAllowanceSheet type={typeToSet} onClose={closeSheet} />}
    </>
  );
}
