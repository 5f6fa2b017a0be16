import { formatCount } from '@awaybook/rules/format';
import { useStore } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { selectDrafts } from '../../store/drafts';
import { selectRefusedChanges, selectUnsentCount } from '../../store/queue/slice';
import { signOut } from '../../store/session/actions';

function warningFor(state) {
  const unsent = selectUnsentCount(state) + selectRefusedChanges(state).length;
  const drafts = selectDrafts(state).length;
  return [
    unsent > 0 &&
      `You have ${formatCount(unsent, 'entry', 'entries')} not synced yet, which nobody will see ` +
        'until you sign in on this device again.',
    drafts > 0 && `${formatCount(drafts, 'draft')} will be deleted.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** `[run, busy]`. Asks first when the device holds work that the server has not got. */
export function useSignOut() {
  const store = useStore();
  const confirm = useConfirm();

  return useAction(async () => {
    const message = warningFor(store.getState());
    const question = {
      title: 'Sign out?',
      message,
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      danger: true,
    };
    if (!message || (await confirm(question))) await store.dispatch(signOut());
  });
}
