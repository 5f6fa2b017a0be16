/** One of a person's balances, as `query` ({ year?, memberId? }) asks for it. */
export async function balanceFor(person, leaveTypeId, query) {
  const { items } = await person.get('/balances', query);
  return items.find(item => item.leaveTypeId === leaveTypeId);
}
