import { Select } from '../ui/Select';
import { asField } from './asField';

export const SelectField = asField(Select);
