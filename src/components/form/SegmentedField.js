import { SegmentedControl } from '../ui/SegmentedControl';
import { asField } from './asField';

export const SegmentedField = asField(SegmentedControl);
