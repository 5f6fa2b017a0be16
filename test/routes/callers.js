// Who may make a call about the owner's records. The first of each list is its usual caller.
export const ADMIN = ['admin'];
export const MANAGERS = ['approver', 'admin'];
export const REVIEWERS = [...MANAGERS, 'deputy'];
export const APPROVERS = [...REVIEWERS, 'otherApprover'];
export const OWNER_AND_MANAGERS = ['owner', ...MANAGERS];
export const MEMBERS = ['owner', 'colleague', ...APPROVERS];
export const ACCOUNTS = [...MEMBERS, 'newcomer', 'leaver', 'outsider'];
export const EVERYONE = ['signedOut', ...ACCOUNTS];
