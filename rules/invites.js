export const INVITE_DAYS = 7;

/** "ABCD-EFGH-JKLM" */
export const formatInviteCode = code => code.replace(/(.{4})(?=.)/g, '$1-');

/** The invitation, as it is mailed and as an admin copies it. */
export const invitationText = ({ code, email, link }, { senderName, organizationName }) =>
  [
    `${senderName} invites you to join ${organizationName} on Awaybook, where you log your hours and ask for leave.`,
    `Open this link, and sign up with ${email}:\n${link}`,
    `Or choose Join in the Awaybook app and enter this code: ${formatInviteCode(code)}`,
    `The invitation works once, for ${INVITE_DAYS} days.`,
  ].join('\n\n');
