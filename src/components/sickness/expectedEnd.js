export const NO_END_LABEL = 'Not known yet';

export const NO_END_HINT = 'Each day counts as sick until you choose Mark recovered.';

export const isPastExpectedEnd = ({ expectedEndDate }, today) =>
  Boolean(expectedEndDate) && expectedEndDate < today;
