import { measuresOf } from '@awaybook/rules/reports/measures';
import { useMe } from '../../hooks/useMe';

/** A report's measures on screen. Someone who works alone waits for nobody's approval. */
export function useMeasures(leaveTypes) {
  const { alone } = useMe();
  return measuresOf(leaveTypes).filter(({ key }) => !alone || key !== 'unapprovedHours');
}
