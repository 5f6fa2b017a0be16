import { lazyComponent } from '../../utils/lazyComponent';

/**
 * Open while mounted. It ends with `onPick(date)` or `onClose()`. It is loaded on first use, which
 * keeps the month grid out of the first download.
 */
export const DatePicker = lazyComponent(() => import('./DateSheet'));
