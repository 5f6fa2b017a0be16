import { useAction } from '../../hooks/useAction';
import { useReverseAdjustmentMutation } from '../../services/balances.service';
import { Link } from '../ui/Link';

export function ReverseButton({ row: { line, change }, style }) {
  const [reverseAdjustment] = useReverseAdjustmentMutation();
  const [reverse] = useAction(() => reverseAdjustment(line.adjustmentId).unwrap(), {
    ask: {
      title: `Reverse this adjustment of ${change}?`,
      message: 'An opposite line is added, and both stay on the statement.',
      confirmLabel: 'Reverse it',
    },
    done: 'Adjustment reversed',
  });

  return <Link small title="Reverse" label={`Reverse ${change}`} onPress={reverse} style={style} />;
}
