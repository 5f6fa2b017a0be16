/** Unlike a browser's, React Native's WebSocket takes headers, so the token stays out of the URL. */
export const openSocket = (url, token) =>
  new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
