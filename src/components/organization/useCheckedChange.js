import { useConfirm } from '../../hooks/useConfirm';
import { showToast } from '../ui/toast';
import { ChangeEffects } from './ChangeEffects';

const RECOUNT_QUESTION = {
  title: 'This changes booked days',
  message: 'Balances follow at once, and everyone concerned is told.',
  confirmLabel: 'Save and recount',
  cancelLabel: 'Go back',
};

/**
 * Tries a change as a dry run, and asks before making one that cancels or recounts requests. Given
 * a `question`, it always asks. Resolves to the server's answer, or to null if the admin declines.
 */
export function useCheckedChange(send) {
  const confirm = useConfirm();

  return async (change, { question, done }) => {
    const { cancelled = [], recounted } = await send({ ...change, dryRun: true }).unwrap();
    const details = cancelled.length + recounted.length > 0 && (
      <ChangeEffects cancelled={cancelled} recounted={recounted} />
    );
    if ((question || details) && !(await confirm({ ...RECOUNT_QUESTION, ...question, details })))
      return null;

    const answer = await send(change).unwrap();
    showToast(done);
    return answer;
  };
}
