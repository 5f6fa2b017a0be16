/** How cancelling reads. The owner of something approved has to ask, where there is anyone to ask. */
export function cancelWords({ kind, status, memberId }, me) {
  const mustAsk = status === 'approved' && memberId === me.member.id && me.needsReviewer;
  if (mustAsk) {
    return {
      title: 'Ask to cancel',
      subtitle:
        kind === 'sick'
          ? 'For a report made by mistake. Your approver decides.'
          : 'It stays booked until your approver agrees.',
      done: 'Cancellation sent for approval',
    };
  }
  return kind === 'sick'
    ? {
        title: 'Cancel report',
        subtitle: 'For a report made by mistake.',
        done: 'Report cancelled',
      }
    : {
        title: 'Cancel request',
        subtitle: 'It frees the days at once and stays in the list.',
        done: 'Request cancelled',
      };
}
