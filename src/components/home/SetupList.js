import { hasAllowance } from '@awaybook/rules/balances/leaveTypes';
import { yearOf } from '@awaybook/rules/dates';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useGetLeaveTypesQuery } from '../../services/leaveTypes.service';
import { useDismissSetupMutation, useGetSetupQuery } from '../../services/organization.service';
import { lazyComponent } from '../../utils/lazyComponent';
import { HolidayReminder } from '../holidays/HolidayReminder';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';

// Loaded on first use, which keeps the form libraries out of the first download.
const YearlyAllowanceSheet = lazyComponent(() => import('../leaveTypes/YearlyAllowanceSheet'), {
  name: 'YearlyAllowanceSheet',
});

const STEPS = [
  {
    key: 'allowance',
    icon: 'sun',
    title: 'Set the yearly allowance',
    subtitle: 'How many days of leave people get',
  },
  {
    key: 'holidays',
    icon: 'flag',
    title: 'Add public holidays',
    subtitle: 'So that they cost no leave',
    to: ['Holidays', { add: 'public' }],
  },
  {
    key: 'members',
    icon: 'user-plus',
    title: 'Invite your people',
    subtitle: 'Not needed if you work alone',
    to: ['Members'],
  },
  {
    key: 'timeBank',
    icon: 'trending-up',
    title: 'Start the time bank',
    subtitle: 'Optional: extra hours become time off',
    to: ['Organization', { edit: 'timeBank' }],
  },
];

/** An admin's first steps until they are done or hidden, and holiday calendars that run out. */
export function SetupList() {
  const navigation = useNavigation();
  const { isAdmin, today } = useMe();
  const setup = useGetSetupQuery(undefined, { skip: !isAdmin }).currentData;
  const leaveType = useGetLeaveTypesQuery().data?.items.find(
    type => hasAllowance(type) && !type.archived,
  );
  const [asksAllowance, setAsksAllowance] = useState(false);
  const [sendDismiss] = useDismissSetupMutation();
  const [dismiss] = useAction(() => sendDismiss().unwrap(), {
    done: 'Hidden. It is all under Settings.',
  });
  if (!setup) return null;

  const done = { ...setup.done, allowance: setup.done.allowance || !leaveType };
  const steps = setup.dismissed ? [] : STEPS.filter(({ key }) => !done[key]);
  // Whoever hid the step that adds holidays is not asked again until another year comes up.
  const calendars = setup.calendarsToFill.filter(
    ({ year }) => done.holidays || (setup.dismissed && year > yearOf(today)),
  );
  return (
    <>
      {steps.length > 0 && (
        <Section title="Finish setting up" action={{ label: 'Hide this list', onPress: dismiss }}>
          {steps.map(({ key, to, ...row }) => (
            <ListItem
              key={key}
              {...row}
              onPress={() => (to ? navigation.navigate(...to) : setAsksAllowance(true))}
            />
          ))}
        </Section>
      )}
      {asksAllowance && (
        <YearlyAllowanceSheet type={leaveType} onClose={() => setAsksAllowance(false)} />
      )}
      {calendars.length > 0 && (
        <Section title="Holidays">
          {calendars.map(calendar => (
            <HolidayReminder key={calendar.id} calendar={calendar} />
          ))}
        </Section>
      )}
    </>
  );
}
