import { formatAmount } from '@awaybook/rules/format';
import { useState } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { useGetBalancesQuery } from '../../services/balances.service';
import { optionOf } from '../../utils/options';
import { putFirst } from '../../utils/putFirst';
import { ChipsField } from '../form/ChipsField';
import { FieldFrame } from '../form/FieldFrame';
import { OptionField } from '../form/OptionField';
import { useFormField } from '../form/useFormField';
import { Chips } from '../ui/Chips';
import { ChipStrip } from '../ui/ChipStrip';

const MOST_CHIPS = { phone: 4, desktop: 8 };

function TypeList({ options, memberId }) {
  const balances = useGetBalancesQuery({ memberId }).data?.items;
  const withBalance = option => {
    const balance = balances?.find(({ leaveTypeId }) => leaveTypeId === option.value);
    return { ...option, note: balance && `${formatAmount(balance.remaining, balance.unit)} left` };
  };
  return <OptionField name="leaveTypeId" label="Type" options={options.map(withBalance)} />;
}

/** One line, to leave room for the month. The type that the form opened with is in view. */
function TypeStrip({ options }) {
  const field = useFormField('leaveTypeId');
  const [first] = useState(field.value);
  const inOrder = putFirst(options, option => option.value === first);
  return (
    <FieldFrame error={field.error}>
      <ChipStrip>
        <Chips label="Type" options={inOrder} value={field.value} onChange={field.setValue} />
      </ChipStrip>
    </FieldFrame>
  );
}

/** A few types are chips, one tap away; many are a list. */
export function TypeField({ types, memberId }) {
  const { wide } = useLayout();
  const options = types.map(optionOf);
  if (types.length > MOST_CHIPS[wide ? 'desktop' : 'phone']) {
    return <TypeList options={options} memberId={memberId} />;
  }
  return wide ? (
    <ChipsField name="leaveTypeId" label="Type" options={options} />
  ) : (
    <TypeStrip options={options} />
  );
}
