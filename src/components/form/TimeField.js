import { useContext } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { asField } from './asField';
import { FormContext } from './FormContext';

function TimeInput(props) {
  const { TimePicker } = usePlatform();
  return <TimePicker onSubmitEditing={useContext(FormContext).submit} {...props} />;
}

export const TimeField = asField(TimeInput);
