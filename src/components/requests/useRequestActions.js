import { describeDates } from '@awaybook/rules/requests/wording';
import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import {
  useDeleteRequestMutation,
  useWithdrawCancellationMutation,
} from '../../services/requests.service';
import { RecoverySheet } from '../sickness/RecoverySheet';
import { StillSickSheet } from '../sickness/StillSickSheet';
import { CancelSheet } from './CancelSheet';
import { cancelWords } from './cancelWords';

/** The actions that the server offers on a request, each with an `onPress` or a `Sheet` to open. */
export function useRequestActions(request, onDeleted) {
  const me = useMe();
  const { today } = me;
  const { navigate } = useNavigation();
  const [deleteRequest] = useDeleteRequestMutation();
  const [remove] = useAction(
    () =>
      deleteRequest(request.id)
        .unwrap()
        .then(() => onDeleted()),
    {
      ask: {
        title: 'Delete this request?',
        message: `${request.leaveTypeName}, ${describeDates(
          request,
          today,
        )}, will be gone for good.`,
        confirmLabel: 'Delete',
        cancelLabel: 'Keep it',
        danger: true,
      },
      done: 'Request deleted',
    },
  );
  const [withdrawCancellation] = useWithdrawCancellationMutation();
  const [withdraw] = useAction(() => withdrawCancellation({ request }).unwrap(), {
    done: 'Cancellation withdrawn',
  });

  const actions = {
    review: {
      icon: 'check-square',
      title: 'Review',
      subtitle: 'Decide it in Approvals.',
      onPress: () => navigate('Approvals', { item: request.id }),
    },
    recover: {
      icon: request.endDate ? 'calendar' : 'smile',
      title: request.endDate ? 'Change last sick day' : 'Mark recovered',
      Sheet: RecoverySheet,
    },
    extend: { icon: 'thermometer', title: 'Still sick', Sheet: StillSickSheet },
    changeDates: {
      icon: 'calendar',
      title: 'Change dates',
      subtitle: 'Move it, or make it shorter or longer.',
      onPress: () => navigate('RequestLeave', { replacesId: request.id }),
    },
    askAgain: {
      icon: 'rotate-cw',
      title: 'Ask again',
      subtitle: 'Start a new request from this one.',
      onPress: () => navigate('RequestLeave', { againId: request.id }),
    },
    cancel: { ...cancelWords(request, me), icon: 'slash', Sheet: CancelSheet },
    withdraw: {
      icon: 'corner-up-left',
      title: 'Withdraw cancellation',
      subtitle: 'Keep these days after all.',
      onPress: withdraw,
    },
    delete: { icon: 'trash-2', title: 'Delete request', danger: true, onPress: remove },
  };
  return request.actions.filter(name => name in actions).map(name => ({ name, ...actions[name] }));
}
