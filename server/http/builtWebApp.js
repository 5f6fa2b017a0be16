import path from 'node:path';
import express from 'express';
import serveCompressed from 'express-static-gzip';

/** Serves the output of `npm run build`. Any address that is not a file is one of the app's screens. */
export function builtWebApp(root) {
  const hashedFolder = path.resolve(root, 'assets');
  const setHeaders = (res, file) =>
    res.set(
      'Cache-Control',
      file.startsWith(hashedFolder) ? 'public, max-age=31536000, immutable' : 'no-cache',
    );

  return express
    .Router()
    .get(/^[^.]*$/, (req, _res, next) => {
      req.url = '/index.html';
      next();
    })
    .use(
      serveCompressed(root, {
        enableBrotli: true,
        orderPreference: ['br'],
        serveStatic: { cacheControl: false, setHeaders },
      }),
    );
}
