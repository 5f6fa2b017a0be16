import { toHours } from '@awaybook/rules/amounts';
import { firstBankMonday } from '@awaybook/rules/balances/timeBank';
import { useMe } from '../../hooks/useMe';

/** The hours that a week adds to the time bank once approved, or null where no bank counts it. */
export function useBankChange(week) {
  const first = firstBankMonday(useMe().organization.timeBankFrom);
  const counts = first && first <= week.monday && !week.assumed;
  return counts ? toHours(week.workedMinutes - week.targetMinutes) : null;
}
