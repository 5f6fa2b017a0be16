import { formatDays } from '@awaybook/rules/format';
import { isGrowing } from '@awaybook/rules/requests/states';

/** "2 days", or "2 days so far" for sickness with no end in sight. */
export const describeLength = request =>
  formatDays(request.days) + (isGrowing(request) ? ' so far' : '');
