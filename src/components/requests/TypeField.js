import { formatAmount } from '@awaybook/rules/format';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useGetBalancesQuery } from '../../services/balances.service';
import { makeStyles } from '../../theme/makeStyles';
import { ChipsField } from '../form/ChipsField';
import { FieldFrame } from '../form/FieldFrame';
import { OptionField } from '../form/OptionField';
import { useFormField } from '../form/useFormField';
import { Chips } from '../ui/Chips';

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
  const inOrder = [...options].sort((a, b) => (b.value === first) - (a.value === first));
  const styles = useStyles();
  return (
    <FieldFrame error={field.error}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        <Chips label="Type" options={inOrder} value={field.value} onChange={field.setValue} />
      </ScrollView>
    </FieldFrame>
  );
}

/** A few types are chips, one tap away; many are a list. */
export function TypeField({ types, memberId }) {
  const { wide } = useLayout();
  const options = types.map(({ id, name, color }) => ({ value: id, label: name, color }));
  if (types.length > MOST_CHIPS[wide ? 'desktop' : 'phone']) {
    return <TypeList options={options} memberId={memberId} />;
  }
  return wide ? (
    <ChipsField name="leaveTypeId" label="Type" options={options} />
  ) : (
    <TypeStrip options={options} />
  );
}

const useStyles = makeStyles(({ space }) => ({
  strip: { flexGrow: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  chips: { paddingHorizontal: space.lg, paddingVertical: space.xs },
}));
