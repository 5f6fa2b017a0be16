import { firstBankMonday } from '@awaybook/rules/balances/timeBank';
import { isoWeekOf, mondayOf } from '@awaybook/rules/dates';
import { formatWeek } from '@awaybook/rules/format';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useChangeOrganizationMutation } from '../../services/organization.service';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';
import { useOrganizationForm } from './useOrganizationForm';

export function TimeBankSheet({ organization: { timeBankFrom, timeBankInUse }, onClose }) {
  const { today } = useMe();
  const [change] = useChangeOrganizationMutation();
  const [turnOff, turningOff] = useAction(
    () => change({ timeBankFrom: null }).unwrap().then(onClose),
    { done: 'Time bank turned off' },
  );
  const form = useOrganizationForm({
    initialValues: { timeBankFrom: timeBankFrom ?? mondayOf(today) },
    done: timeBankFrom ? 'Saved' : 'Time bank started',
    onClose,
  });
  const firstWeek = isoWeekOf(firstBankMonday(form.values.timeBankFrom));

  return (
    <FormSheet
      title="Time bank"
      form={form}
      submitLabel={timeBankFrom ? 'Save' : 'Start the time bank'}
      footer={
        timeBankFrom &&
        !timeBankInUse && (
          <Button variant="danger" title="Turn off" busy={turningOff} onPress={turnOff} />
        )
      }
      onClose={onClose}
    >
      <Text tone="soft">
        The time bank keeps each person’s extra and missing hours. An approved week of 44 hours,
        where 40 were due, adds 4. Banked hours can be taken as time off in lieu, or paid out.
      </Text>
      <DateField
        name="timeBankFrom"
        label="Counts from"
        hint={`The first week that counts is ${formatWeek(firstWeek, today)}.`}
      />
      {timeBankFrom && form.dirty && (
        <Callout tone="warning">A new date changes everybody’s banked hours.</Callout>
      )}
    </FormSheet>
  );
}
