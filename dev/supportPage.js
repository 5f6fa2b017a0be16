/** Stands in for the organization's support page, and shows the address that it was given. */
export function supportPage(req, res) {
  const email = new URL(req.url, 'http://localhost').searchParams.get('email');
  res.writeHead(200, { 'Content-Type': 'text/plain; charset=utf-8' });
  res.end(`Stand-in support page\n\nSUPPORT_URL opens here, for ${email}.\n`);
}
