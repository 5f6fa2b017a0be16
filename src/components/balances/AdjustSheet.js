import { leaveYearName, leaveYearOf } from '@awaybook/rules/balances/leaveYears';
import { earlier, later } from '@awaybook/rules/dates';
import { formatAmount, formatNumber } from '@awaybook/rules/format';
import { adjustmentSchema } from '@awaybook/rules/schemas/balances';
import { useState } from 'react';
import { v4 as makeUuid } from 'uuid';
import { useMe } from '../../hooks/useMe';
import { useAddAdjustmentMutation } from '../../services/balances.service';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { NumberField } from '../form/NumberField';
import { SegmentedField } from '../form/SegmentedField';
import { InputField } from '../form/InputField';
import { useForm } from '../form/useForm';
import { showToast } from '../ui/toast';
import { BalanceField, chosenBalance } from './BalanceField';
import { balanceName, isTimeBank } from './balanceWords';

const directionsFor = balance => [
  { value: 1, label: 'Add' },
  { value: -1, label: isTimeBank(balance) ? 'Pay out or take away' : 'Take away' },
];

function hintFor(balance) {
  const { remaining, unit } = balance;
  const hasMinutes = isTimeBank(balance) && remaining % 0.5 !== 0;
  const asTyped = hasMinutes ? `, which is typed as ${formatNumber(remaining)}` : '';
  return `The balance is now ${formatAmount(remaining, unit)}${asTyped}.`;
}

const dateToOffer = (balance, today) =>
  isTimeBank(balance) ? today : later(balance.from, earlier(today, balance.to));

export function AdjustSheet({ member: { memberId, memberName }, balances, onClose }) {
  const { today, organization } = useMe();
  const startMonth = organization.leaveYearStartMonth;
  const [addAdjustment] = useAddAdjustmentMutation();
  const [id] = useState(() => makeUuid());
  const form = useForm({
    schema: adjustmentSchema,
    initialValues: {
      leaveTypeId: balances[0].leaveTypeId,
      sign: 1,
      amount: null,
      date: dateToOffer(balances[0], today),
      reason: '',
    },
    // A typed minus takes away, whichever way the switch stands.
    toInput: ({ sign, amount, ...values }) => ({
      ...values,
      id,
      memberId,
      amount: amount > 0 ? sign * amount : amount,
    }),
    async onSubmit(adjustment) {
      await addAdjustment(adjustment).unwrap();
      showToast('Adjustment saved');
      onClose();
    },
  });
  const { leaveTypeId, date } = form.values;
  const balance = chosenBalance(balances, leaveTypeId);
  const yearName = leaveYearName(leaveYearOf(date, startMonth), startMonth);

  return (
    <FormSheet
      title={`Adjust ${balances.length > 1 ? 'a balance' : balanceName(balance)}`}
      subtitle={memberName}
      form={form}
      submitLabel="Save adjustment"
      onClose={onClose}
    >
      <BalanceField label="Balance" balances={balances} />
      <SegmentedField name="sign" label="Change" options={directionsFor(balance)} />
      <NumberField
        name="amount"
        label={isTimeBank(balance) ? 'Hours' : 'Days'}
        hint={hintFor(balance)}
        onChange={amount => amount < 0 && form.setFieldValue('sign', -1)}
      />
      <DateField
        name="date"
        label="Date"
        hint={isTimeBank(balance) ? undefined : `It counts in the leave year ${yearName}.`}
      />
      <InputField name="reason" label="Reason" hint="Shown on the statement, with your name." />
    </FormSheet>
  );
}
