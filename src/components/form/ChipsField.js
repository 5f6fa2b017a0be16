import { Chips } from '../ui/Chips';
import { asField } from './asField';

export const ChipsField = asField(Chips);
