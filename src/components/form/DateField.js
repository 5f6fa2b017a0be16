import { DateInput } from '../ui/DateInput';
import { asField } from './asField';

export const DateField = asField(DateInput);
