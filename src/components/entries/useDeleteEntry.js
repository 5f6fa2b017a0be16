import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { deleteEntry, saveEntry } from '../../store/queue/actions';
import { showToast } from '../ui/toast';

/** Deletes an entry with no question asked, and offers to undo that. Resolves to whether it went. */
export function useDeleteEntry() {
  const dispatch = useDispatch();
  // A deleted id stays deleted, so the entry comes back as a new one.
  const [restore] = useAction(entry =>
    dispatch(saveEntry({ values: entry, memberId: entry.memberId })),
  );
  const [remove] = useAction(async entry => {
    await dispatch(deleteEntry(entry));
    showToast('Entry deleted', { action: { label: 'Undo', onPress: () => restore(entry) } });
  });
  return remove;
}
