/** Sets a browser's clock by the server's, from where it runs on. */
export const matchClock = (context, server) => context.clock.setSystemTime(server.clock.now());

/** Gives a fresh browser a person's cookie, if there is a person, and opens an address in it. */
export async function openAs(page, server, person, address = '/') {
  const cookie = { name: 'awaybook_session', value: person?.token, httpOnly: true, path: '/' };
  if (person)
    await page.context().addCookies([{ ...cookie, domain: new URL(server.url).hostname }]);
  await page.goto(server.url + address);
}
