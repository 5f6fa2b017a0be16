const FILL = { flex: 1, width: '100%', border: 0 };

// Support widgets need their own cookies and storage. A page from the app's own origin is denied
// them, since it could use that right to lift its sandbox.
function sandboxFor(url) {
  const foreign = new URL(url, window.location.href).origin !== window.location.origin;
  return `allow-scripts allow-forms allow-popups${foreign ? ' allow-same-origin' : ''}`;
}

export function EmbeddedPage({ url, title }) {
  return (
    <iframe
      src={url}
      title={title}
      sandbox={sandboxFor(url)}
      referrerPolicy="no-referrer"
      style={FILL}
    />
  );
}
