import { OptionField } from '../form/OptionField';
import { balanceName } from './balanceWords';

export const chosenBalance = (balances, leaveTypeId) =>
  balances.find(balance => balance.leaveTypeId === leaveTypeId) ?? balances[0];

/** Asks which balance is meant, where there is more than one. */
export function BalanceField({ balances, label, onChange }) {
  if (balances.length < 2) return null;
  const options = balances.map(balance => ({
    value: balance.leaveTypeId,
    label: balanceName(balance),
    color: balance.color,
  }));
  return <OptionField name="leaveTypeId" label={label} options={options} onChange={onChange} />;
}
