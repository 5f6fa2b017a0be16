import { describeDates } from '@awaybook/rules/requests/wording';
import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { useMe } from '../../../hooks/useMe';
import { DraftKeeper } from '../../drafts/DraftKeeper';
import { TextField } from '../../form/TextField';
import { TeamOutlook } from '../../staffing/TeamOutlook';
import { Callout } from '../../ui/Callout';
import { Columns } from '../../ui/Columns';
import { FormPage } from '../../ui/FormPage';
import { Stack } from '../../ui/Stack';
import { showToast } from '../../ui/toast';
import { FormNote } from '../FormNote';
import { TypeField } from '../TypeField';
import { useRequestForm } from '../useRequestForm';
import { Cost } from './Cost';
import { Outcome } from './Outcome';
import { RangeFields, withRange } from './RangeFields';
import { RangeGrid } from './RangeGrid';

// On a lower screen a pinned cost would leave too little room for the month.
const HEIGHT_FOR_PINNED_COST = 640;

function titleOf({ replaced, forName }) {
  if (replaced) return 'Change dates';
  return forName ? 'Record leave' : 'Request leave';
}

/** `replaced` is the approved request whose dates are being changed, if any. */
export function LeaveForm({ draft, defaults, types, replaced }) {
  const navigation = useNavigation();
  const { wide } = useLayout();
  const { height } = useWindowDimensions();
  const me = useMe();

  function onSent(request) {
    showToast(request.status === 'pending' ? 'Request sent' : `${request.leaveTypeName} booked`);
    // An approver's own leave opens its page, which offers to name a deputy.
    const isOwnLeave = request.memberId === me.member.id && request.kind === 'leave';
    if (isOwnLeave && me.isApprover && me.needsReviewer)
      navigation.replace('Request', { id: request.id });
    else navigation.goBack();
  }

  const { form, page, preview, isCounting, obstacle, forName } = useRequestForm({
    draft,
    defaults,
    onSent,
  });
  const { values } = form;
  const type = types.find(({ id }) => id === values.leaveTypeId);
  const isAtOnce = Boolean(forName) || !me.needsReviewer || type?.requiresApproval === false;
  const pinsCost = !wide && height >= HEIGHT_FOR_PINNED_COST;
  const cost = <Cost preview={preview} isCounting={isCounting} values={values} />;

  return (
    <FormPage
      {...page}
      size="large"
      title={titleOf({ replaced, forName })}
      submitLabel={isAtOnce ? 'Book' : 'Send request'}
      footer={
        <>
          {pinsCost && cost}
          <FormNote obstacle={obstacle}>
            <Outcome preview={preview} />
          </FormNote>
        </>
      }
    >
      <DraftKeeper draft={draft} />
      {replaced ? (
        <Callout tone="neutral" icon="repeat" title={replaced.leaveTypeName}>
          Booked for {describeDates(replaced, me.today)}. Pick all the days that it should cover
          instead.
        </Callout>
      ) : (
        <TypeField types={types} memberId={values.memberId} />
      )}
      <Columns gap={wide ? 'xl' : 'lg'}>
        <RangeGrid
          memberId={values.memberId}
          startDate={values.startDate}
          endDate={values.endDate}
          onChange={(startDate, endDate) => form.setValues(withRange(values, startDate, endDate))}
        />
        <Stack>
          <RangeFields form={form} />
          {!pinsCost && cost}
          <TeamOutlook outlook={preview?.outlook} />
          <TextField name="reason" label="Reason (optional)" />
        </Stack>
      </Columns>
    </FormPage>
  );
}
