/** Roles nest: each includes those before it. */
export const ROLES = ['employee', 'approver', 'admin'];

export const ROLE_NAMES = { employee: 'Employee', approver: 'Approver', admin: 'Admin' };

export const hasRole = (member, role) => ROLES.indexOf(member?.role) >= ROLES.indexOf(role);

/** Whether the member still belongs: not deactivated, and not past their leaving date. */
export const isCurrent = (member, today) =>
  member.active && (!member.endDate || member.endDate >= today);
