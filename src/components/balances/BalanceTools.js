import { useState } from 'react';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { AdjustSheet } from './AdjustSheet';
import { AllowanceSheet } from './AllowanceSheet';
import { isTimeBank } from './balanceWords';

/** What an admin can do to one member's balances. `member` is { memberId, memberName }. */
export function BalanceTools({ member, balances }) {
  const [open, setOpen] = useState(null);
  const withAllowance = balances.filter(balance => !isTimeBank(balance));
  const onlyBank = withAllowance.length === 0;
  const sheet = { member, onClose: () => setOpen(null) };
  return (
    <>
      <Section>
        <ListItem
          icon="plus-circle"
          title={onlyBank ? 'Add or pay out hours' : 'Make an adjustment'}
          subtitle={
            onlyBank ? 'Opening hours, a payout or a correction' : 'Add or take away, just once'
          }
          onPress={() => setOpen('adjustment')}
        />
        {!onlyBank && (
          <ListItem
            icon="user"
            title="Set a personal allowance"
            subtitle="For part-time work or long service"
            onPress={() => setOpen('allowance')}
          />
        )}
      </Section>
      {open === 'adjustment' && <AdjustSheet {...sheet} balances={balances} />}
      {open === 'allowance' && <AllowanceSheet {...sheet} balances={withAllowance} />}
    </>
  );
}
