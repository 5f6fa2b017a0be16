import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useRemoveMemberMutation, useSaveMemberMutation } from '../../services/members.service';
import { useCheckedChange } from '../recounts/useCheckedChange';

/** Ending and resuming a membership. Each asks first. */
export function useMembershipActions({ id, name }) {
  const goBack = useGoBack();
  const [sendRemoval] = useRemoveMemberMutation();
  const change = useCheckedChange(useSaveMemberMutation());

  const [deactivate] = useAction(() => {
    const question = {
      title: `Deactivate ${name}?`,
      message:
        'Their access ends at once and later leave is cancelled. Their records stay, and you can reactivate them.',
      confirmLabel: 'Deactivate',
      danger: true,
    };
    return change({ id, active: false }, { question, done: `${name} deactivated` });
  });

  const [reactivate] = useAction(() => {
    const question = {
      title: `Reactivate ${name}?`,
      message:
        'They get their access back from today. The time since their last day does not count as employed, and leave that was cancelled stays cancelled.',
      confirmLabel: 'Reactivate',
    };
    return change({ id, active: true }, { question, done: `${name} reactivated` });
  });

  const [remove] = useAction(() => sendRemoval({ id }).unwrap().then(goBack), {
    ask: {
      title: `Remove ${name}?`,
      message: 'This is for someone who was added by mistake. It cannot be undone.',
      confirmLabel: 'Remove',
      danger: true,
    },
    done: `${name} removed`,
  });

  return { deactivate, reactivate, remove };
}
