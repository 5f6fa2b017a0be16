import { Segmented } from '../ui/Segmented';
import { asField } from './asField';

export const SegmentedField = asField(Segmented);
