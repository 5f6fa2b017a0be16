import { asField } from '../form/asField';
import { MemberPicker } from './MemberPicker';

export const MemberField = asField(MemberPicker);
