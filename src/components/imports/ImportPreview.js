import { formatCount } from '@awaybook/rules/format';
import { Callout } from '../ui/Callout';
import { Figures } from '../ui/Figures';
import { ColumnChoices } from './ColumnChoices';
import { DateQuestion } from './DateQuestion';
import { ImportAdvice } from './ImportAdvice';
import { PeoplePreview } from './PeoplePreview';
import { ProblemList } from './ProblemList';

const MOST_NAMED = 12;

const listOf = items =>
  items.slice(0, MOST_NAMED).join(', ') + (items.length > MOST_NAMED ? ' and more' : '');

const remarksOn = ({ newTeams, newCalendars, skippedRows, recounted }) =>
  [
    newTeams.length > 0 && `${formatCount(newTeams.length, 'new team')}: ${listOf(newTeams)}.`,
    newCalendars.length > 0 &&
      `${formatCount(newCalendars.length, 'new holiday calendar')}: ${listOf(newCalendars)}.`,
    skippedRows.length > 0 &&
      `Totals and notes are skipped: ${skippedRows.length > 1 ? 'rows' : 'row'} ${listOf(
        skippedRows,
      )}.`,
    recounted.length > 0 &&
      `New start dates change the days of ${formatCount(recounted.length, 'request')}: ${listOf(
        recounted.map(
          ({ memberName, daysBefore, days }) => `${memberName} (${daysBefore} to ${days})`,
        ),
      )}.`,
  ]
    .filter(Boolean)
    .join('\n');

function Verdict({ preview }) {
  const { counts, columns, rows } = preview;
  if (counts.unchanged === rows.length) {
    return (
      <Callout title="Nothing to import">Everything in this file is in Awaybook already.</Callout>
    );
  }
  if (counts.problem === 0) {
    return (
      <Callout tone="success" title="Ready to import">
        {remarksOn(preview) || null}
      </Callout>
    );
  }
  return (
    <>
      <Callout
        tone="danger"
        title={`${formatCount(counts.problem, 'row has', 'rows have')} a problem`}
      >
        Nothing is saved until every row is right. Correct the file and choose it again, or change
        how a column is read.
      </Callout>
      <ProblemList rows={rows.filter(row => row.problems.length > 0)} columns={columns} />
    </>
  );
}

/** `steps` is the result of useImport. The date question comes first, since the rest depends on it. */
export function ImportPreview({ steps }) {
  const { preview, file, reading, saving, setDateOrder, readColumnAs } = steps;
  const { dateQuestion, counts } = preview;
  const busy = reading || saving;
  const settled = !dateQuestion || file.dateOrder;
  return (
    <>
      {dateQuestion && (
        <DateQuestion
          question={dateQuestion}
          answer={file.dateOrder}
          onAnswer={setDateOrder}
          disabled={busy}
        />
      )}
      {settled && <Verdict preview={preview} />}
      {counts.problem === 0 && <ImportAdvice steps={steps} />}
      {counts.problem === 0 && (
        <Figures
          items={[
            { label: 'New', value: counts.added },
            { label: 'Updated', value: counts.updated },
            { label: 'No change', value: counts.unchanged },
          ]}
        />
      )}
      <ColumnChoices preview={preview} onChange={readColumnAs} disabled={busy} />
      {settled && <PeoplePreview preview={preview} />}
    </>
  );
}
