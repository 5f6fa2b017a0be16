/** The text and link are mailed, so only `detail` may name a private type or a reason. */
export const balanceNotice = (ctx, memberId, { detail, path = '/' }) => ({
  memberId,
  kind: 'balance',
  text: `${ctx.member.name} changed one of your balances`,
  detail,
  path,
});
