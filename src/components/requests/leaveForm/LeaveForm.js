import { hasAllowance } from '@awaybook/rules/balances/leaveTypes';
import { reasonToSkipReview } from '@awaybook/rules/requests/states';
import { describeDates } from '@awaybook/rules/requests/wording';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';
import { useLayout } from '../../../hooks/useLayout';
import { useMe } from '../../../hooks/useMe';
import { DraftKeeper } from '../../form/DraftKeeper';
import { FormPage } from '../../form/FormPage';
import { InputField } from '../../form/InputField';
import { YearlyAllowanceSheet } from '../../leaveTypes/YearlyAllowanceSheet';
import { TeamOutlook } from '../../staffing/TeamOutlook';
import { Callout } from '../../ui/Callout';
import { Columns } from '../../ui/Columns';
import { Stack } from '../../ui/Stack';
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

/** Adds to a balance that is too low what only the form knows about the way out. */
function withAdvice(obstacle, { type, holdsBoth, isAdmin, onSetAllowance }) {
  if (obstacle?.code !== 'over_balance') return obstacle;
  if (holdsBoth) {
    const message =
      'The old dates keep their days until the new ones are approved, and the balance cannot ' +
      'cover both. Pick fewer new days, or cancel the old leave first.';
    return { ...obstacle, message };
  }
  if (!isAdmin || !type || !hasAllowance(type) || type.yearlyAllowanceDays > 0) return obstacle;
  return {
    ...obstacle,
    message: `${type.name} has no yearly allowance yet.`,
    action: { label: 'Set the allowance', onPress: onSetAllowance },
  };
}

/** `replaced` is the approved request whose dates are being changed, if any. */
export function LeaveForm({ draft, defaults, types, replaced, onSent }) {
  const [asksAllowance, setAsksAllowance] = useState(false);
  const { wide } = useLayout();
  const { height } = useWindowDimensions();
  const keyboardShown = useKeyboardShown();
  const me = useMe();

  const { form, page, preview, isCounting, obstacle, forName } = useRequestForm({
    draft,
    defaults,
    onSent,
  });
  const { values } = form;
  const type = types.find(({ id }) => id === values.leaveTypeId);
  const isAtOnce = type
    ? reasonToSkipReview({ type, onBehalf: Boolean(forName), hasReviewer: me.needsReviewer })
    : preview?.skipsReview;
  const holdsBoth = preview?.onceApproved?.years.every(year => year.remaining >= 0);
  const advice = withAdvice(obstacle, {
    type,
    holdsBoth,
    isAdmin: me.isAdmin,
    onSetAllowance: () => setAsksAllowance(true),
  });
  const pinsCost = !wide && height >= HEIGHT_FOR_PINNED_COST;
  const cost = <Cost preview={preview} isCounting={isCounting} values={values} />;

  return (
    <FormPage
      {...page}
      size="large"
      title={titleOf({ replaced, forName })}
      submitLabel={isAtOnce ? 'Book these days' : 'Send request'}
      footer={
        <>
          {pinsCost && !keyboardShown && cost}
          <FormNote obstacle={advice}>
            <Outcome preview={preview} hasDates={Boolean(values.startDate)} />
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
          <InputField name="reason" label="Reason (optional)" />
          <TeamOutlook outlook={preview?.outlook} />
        </Stack>
      </Columns>
      {asksAllowance && (
        <YearlyAllowanceSheet type={type} onClose={() => setAsksAllowance(false)} />
      )}
    </FormPage>
  );
}
