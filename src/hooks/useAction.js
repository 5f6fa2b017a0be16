import { useRef, useState } from 'react';
import { showToast } from '../components/ui/toast';
import { messageOf } from '../utils/messageOf';
import { useConfirm } from './useConfirm';

/**
 * Runs something that a button asks for, once the person has agreed to the question in `ask`, if
 * any. A second tap meanwhile is ignored, and `done` or the failure is shown in a toast. `run`
 * resolves to whether it worked.
 */
export function useAction(action, { ask, done } = {}) {
  const confirm = useConfirm();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args) {
    if (running.current) return false;
    if (ask && !(await confirm(ask))) return false;
    running.current = true;
    setBusy(true);
    try {
      const result = await action(...args);
      const message = typeof done === 'function' ? done(result) : done;
      if (message) showToast(message);
      return true;
    } catch (error) {
      showToast(messageOf(error), { tone: 'danger' });
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [run, busy];
}
