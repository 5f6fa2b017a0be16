import { formatAmount } from '@awaybook/rules/format';
import { useLayout } from '../../hooks/useLayout';
import { useGetBalancesQuery } from '../../services/balances.service';
import { ChipsField } from '../form/ChipsField';
import { SelectField } from '../form/SelectField';

const MOST_CHIPS = { phone: 4, desktop: 8 };

function TypeList({ options, memberId }) {
  const balances = useGetBalancesQuery({ memberId }).data?.items;
  const withBalance = option => {
    const balance = balances?.find(({ leaveTypeId }) => leaveTypeId === option.value);
    return { ...option, note: balance && `${formatAmount(balance.remaining, balance.unit)} left` };
  };
  return <SelectField name="leaveTypeId" label="Type" options={options.map(withBalance)} />;
}

/** A few types are chips, one tap away; many are a list. */
export function TypeField({ types, memberId }) {
  const { wide } = useLayout();
  const options = types.map(({ id, name, color }) => ({ value: id, label: name, color }));
  return types.length <= MOST_CHIPS[wide ? 'desktop' : 'phone'] ? (
    <ChipsField name="leaveTypeId" label="Type" options={options} />
  ) : (
    <TypeList options={options} memberId={memberId} />
  );
}
