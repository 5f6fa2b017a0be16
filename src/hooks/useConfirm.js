import { useCallback, useEffect, useId } from 'react';
import { createSignal } from '../utils/createSignal';

/** The question now being asked, which Overlays draws. */
export const openQuestion = createSignal(null);

/** `await confirm({ title, message, confirmLabel })` is true when the person agrees. */
export function useConfirm() {
  const asker = useId();

  useEffect(
    () => () => {
      if (openQuestion.get()?.asker === asker) openQuestion.get().answer(false);
    },
    [asker],
  );

  return useCallback(
    question =>
      new Promise(resolve => {
        const answer = agreed => {
          openQuestion.set(null);
          resolve(agreed);
        };
        openQuestion.get()?.answer(false);
        openQuestion.set({ ...question, asker, answer });
      }),
    [asker],
  );
}
