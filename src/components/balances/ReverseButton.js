import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useReverseAdjustmentMutation } from '../../services/balances.service';
import { Link } from '../ui/Link';

export function ReverseButton({ row: { line, change }, style }) {
  const confirm = useConfirm();
  const [reverseAdjustment] = useReverseAdjustmentMutation();
  const [reverse] = useAction(() => reverseAdjustment(line.adjustmentId).unwrap(), {
    done: 'Adjustment reversed',
  });

  async function ask() {
    const agreed = await confirm({
      title: `Reverse this adjustment of ${change}?`,
      message: 'An opposite line is added, and both stay on the statement.',
      confirmLabel: 'Reverse it',
    });
    if (agreed) await reverse();
  }

  return <Link small title="Reverse" label={`Reverse ${change}`} onPress={ask} style={style} />;
}
