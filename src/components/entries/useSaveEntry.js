import { isoWeekOf } from '@awaybook/rules/dates';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { saveEntry } from '../../store/queue/actions';
import { timesheetRoute } from '../weeks/timesheetRoute';

/** Saves a form's values on the device, and goes to the week in which they now show. */
export function useSaveEntry({ entry, memberId, draft }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return async values => {
    await dispatch(saveEntry({ values, entry, memberId }));
    draft?.discard();
    navigation.popTo(...timesheetRoute(isoWeekOf(values.date), memberId));
  };
}
