import { leaveYearName } from '@awaybook/rules/balances/leaveYears';
import {
  formatDate,
  formatDays,
  formatHours,
  formatRange,
  formatWeek,
} from '@awaybook/rules/format';

function explainAllowance({ fullDays, personal, share }) {
  if (!share) return personal ? 'A personal allowance' : null;
  if (share.count === 0) return 'Not employed in this year';
  const part = `${share.count} of the year’s ${share.of} ${share.unit}s`;
  return `${formatDays(fullDays)} a year, for ${part}, rounded up`;
}

const WORDS = {
  allowance: (line, { balance, today }) =>
    line.isoWeek
      ? {
          title: 'Approved week',
          when: formatWeek(line.isoWeek, today),
          note: `${formatHours(line.workedHours)} worked, ${formatHours(line.targetHours)} target`,
        }
      : { title: 'Allowance', note: explainAllowance(balance.basis) },
  carriedOver: ({ useBy }, { balance, today, startMonth }) => ({
    title: `Carried over from ${leaveYearName(balance.year - 1, startMonth)}`,
    note: useBy && `To be taken by ${formatDate(useBy, today)}`,
  }),
  adjusted: ({ reason, authorName, reversesId }) => ({
    title: `${reversesId ? 'Reversal' : 'Adjustment'} by ${authorName}`,
    note: reason,
  }),
  expired: () => ({ title: 'Expired', note: 'Carried-over days that were not taken in time' }),
  used: (_line, { balance }) => ({ title: `${balance.name}, approved` }),
  pending: (_line, { balance }) => ({ title: `${balance.name}, waiting` }),
};

/** How a statement's line reads: { title, when, note }. */
export const wordsFor = (line, context) => ({
  when: formatRange(line.date, line.endDate ?? line.date, context.today),
  ...WORDS[line.kind](line, context),
});
