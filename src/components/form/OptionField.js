import { Select } from '../ui/Select';
import { asField } from './asField';

export const OptionField = asField(Select);
