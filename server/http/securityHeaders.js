import helmet from 'helmet';

export function securityHeaders({ publicUrl, supportUrl }) {
  const overTls = publicUrl.startsWith('https:');
  return helmet({
    strictTransportSecurity: overTls,
    contentSecurityPolicy: {
      directives: {
        // react-native-web writes its styles inline.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        connectSrc: ["'self'", publicUrl.replace(/^http/, 'ws')],
        frameSrc: [supportUrl ? new URL(supportUrl).origin : "'none'"],
        upgradeInsecureRequests: overTls ? [] : null,
      },
    },
  });
}
