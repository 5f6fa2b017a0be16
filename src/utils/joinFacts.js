/** "Approver · Ovens". Whatever is empty or false is left out. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
