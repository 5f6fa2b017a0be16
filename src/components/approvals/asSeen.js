/** An item as the reviewer saw it, which is all that a decision counts for. */
export const asSeen = ({ kind, id, request, week }) => ({
  kind,
  id,
  version: (request ?? week).version,
  halves: kind === 'giveBack' ? request.giveBack.halves : undefined,
});

/** It changes with the item, so a tick never carries over to something that was not seen. */
export const keyOf = item => Object.values(asSeen(item)).join();
