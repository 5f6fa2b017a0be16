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
 * Takes a mutation hook's result. A change is tried as a dry run, and the admin is asked before one
 * that cancels or recounts requests, or always where there is a `question`. Resolves to the server's
 * answer, or to null if they decline.
 */
export function useCheckedChange([send]) {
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
