import { formatDays } from '@awaybook/rules/format';
import { useNavigation } from '@react-navigation/native';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { CheckboxField } from '../form/CheckboxField';
import { DateField } from '../form/DateField';
import { DraftKeeper } from '../form/DraftKeeper';
import { FormPage } from '../form/FormPage';
import { InputField } from '../form/InputField';
import { FormNote } from '../requests/FormNote';
import { TypeField } from '../requests/TypeField';
import { useRequestForm } from '../requests/useRequestForm';
import { Callout } from '../ui/Callout';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';
import { isPastExpectedEnd, NO_END_HINT, NO_END_LABEL } from './expectedEnd';
import { NearbyDays } from './NearbyDays';

function hintForLastDay(values, today) {
  if (!values.expectedEndDate) return NO_END_HINT;
  return isPastExpectedEnd(values, today)
    ? 'That day has passed, so the report is saved as recovered.'
    : 'A guess is fine. It can be moved later.';
}

function outcomeFor({ alone, needsReviewer }, forName) {
  if (alone) return 'It is saved at once.';
  const isTold = !forName && needsReviewer;
  return `No approval is needed.${isTold ? ' Your approver is told.' : ''}`;
}

export function SickForm({ draft, defaults, types }) {
  const me = useMe();
  const { wide } = useLayout();
  const navigation = useNavigation();
  const { form, page, preview, obstacle, forName } = useRequestForm({
    draft,
    defaults,
    toInput: values => ({
      ...values,
      endDate: isPastExpectedEnd(values, me.today) ? values.expectedEndDate : null,
    }),
    onSent(request) {
      showToast(
        request.memberId === me.member.id && !request.endDate
          ? 'Reported. Get well soon'
          : 'Sickness recorded',
      );
      navigation.goBack();
    },
  });
  const { values } = form;
  const title = forName ? 'Record sickness' : 'Report sick';
  const openEarlier = preview?.overlappedId && {
    label: 'Open that report',
    onPress: () => navigation.replace('Request', { id: preview.overlappedId }),
  };

  return (
    <FormPage
      {...page}
      title={title}
      submitLabel={title}
      footer={
        <FormNote obstacle={obstacle && { action: openEarlier, ...obstacle }}>
          <Text variant="small" align={wide ? 'left' : 'center'}>
            {outcomeFor(me, forName)}
          </Text>
        </FormNote>
      }
    >
      <DraftKeeper draft={draft} />
      {types.length > 1 && <TypeField types={types} memberId={values.memberId} />}
      <Stack gap="sm">
        <DateField name="startDate" label="First sick day" />
        <NearbyDays days={['Yesterday', 'Today', 'Tomorrow']} name="startDate" />
        <CheckboxField name="startHalf" label="From midday" />
      </Stack>
      <Stack gap={0}>
        <DateField
          clearable
          name="expectedEndDate"
          label="Expected last day"
          placeholder={NO_END_LABEL}
          hint={hintForLastDay(values, me.today)}
          min={values.startDate}
        />
        {Boolean(values.expectedEndDate) && <CheckboxField name="endHalf" label="Until midday" />}
      </Stack>
      {preview?.daysOnLeave > 0 && !preview.problem && (
        <Callout
          icon="rotate-ccw"
          title={`This falls on ${formatDays(preview.daysOnLeave)} of leave`}
        >
          {forName || me.needsReviewer
            ? 'The approver is asked to give that time back. Until then it counts as leave.'
            : 'That time is given back and counts as sickness.'}
        </Callout>
      )}
      <InputField
        name="reason"
        label="Note (optional)"
        hint={!me.alone && 'For the approver and admins. Colleagues see only “Absent”.'}
      />
    </FormPage>
  );
}
