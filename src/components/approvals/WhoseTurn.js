import { useMe } from '../../hooks/useMe';
import { Callout } from '../ui/Callout';
import { namesOf, whyThem } from './reviewerWords';

function explain(reviewers, { member, isAdmin }) {
  const own = reviewers.find(({ id }) => id === member.id);
  if (!own)
    return isAdmin && `Waiting for ${namesOf(reviewers)}. As an admin, you can decide it too.`;
  const usual = reviewers.filter(reviewer => reviewer.manages && reviewer.signsIn);
  return !own.manages && usual.length > 0
    ? `You are standing in for ${namesOf(usual)}.`
    : whyThem(reviewers);
}

/** Tells a reviewer why an item has come to them, or an admin that it is with someone else. */
export function WhoseTurn({ reviewers = [] }) {
  const me = useMe();
  const text = reviewers.length > 0 && explain(reviewers, me);
  return text && <Callout tone="neutral">{text}</Callout>;
}
