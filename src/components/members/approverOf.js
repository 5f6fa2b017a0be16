/** Who decides a member's items, in words. `me` is what useMe gives. */
export function approverOf(member, me) {
  if (member.approvedBy) return member.approvedBy;
  if (member.id === me.member.id && !me.needsReviewer) return 'None needed';
  return member.role === 'admin' ? 'Another admin or approver' : 'The admins';
}
