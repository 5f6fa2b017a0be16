/** Gives the function that counts the queries which a server in this process makes for an action. */
export function queryCounter({ pool }) {
  let count = 0;
  const watched = new WeakSet();
  pool.on('acquire', client => {
    if (watched.has(client)) return;
    watched.add(client);
    const query = client.query.bind(client);
    // Awaybook's statements are named s0, s1…, which tells them from the job queue's.
    client.query = (...args) => {
      if (/^s\d+$/.test(args[0].name)) count++;
      return query(...args);
    };
  });
  return async action => {
    count = 0;
    await action();
    return count;
  };
}
