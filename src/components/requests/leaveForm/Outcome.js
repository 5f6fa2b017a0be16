import { shortageWarning } from '@awaybook/rules/staffing/wording';
import { useLayout } from '../../../hooks/useLayout';
import { useMe } from '../../../hooks/useMe';
import { namesOf, whyThem } from '../../approvals/reviewerWords';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const AT_ONCE = {
  noApproval: 'This needs no approval, so it is booked at once.',
  noReviewer: 'There is no other approver, so it is booked at once.',
  onBehalf: 'It is approved at once, under your name.',
};

const goesTo = reviewers =>
  `Goes to ${namesOf(reviewers)} for approval. ${whyThem(reviewers) ?? ''}`.trim();

/** What to do next or, once there are dates, what sending the form will do. */
export function Outcome({ preview, hasDates }) {
  const { today } = useMe();
  const { wide } = useLayout();
  const align = wide ? 'left' : 'center';
  if (!preview) {
    return (
      <Text variant="small" align={align}>
        {hasDates ? 'Counting the days…' : 'Pick the first day, then the last.'}
      </Text>
    );
  }
  // On a phone the full warning may be out of view when the button is pressed.
  const shortage = !wide && shortageWarning(preview.outlook, today);
  return (
    <Stack gap={2}>
      {shortage ? (
        <Text variant="label" tone="warning" align={align}>
          {shortage.title}. You can still send this.
        </Text>
      ) : null}
      <Text variant="small" align={align}>
        {AT_ONCE[preview.skipsReview] ?? goesTo(preview.reviewers)}
      </Text>
    </Stack>
  );
}
