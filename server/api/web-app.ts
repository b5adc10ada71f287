import express, { Router } from 'express';

/** The browser build. Its scripts and assets have their content's hash in their names, and any other path is a screen. */
export function webApp(root: string): Router {
  const forever = { immutable: true, maxAge: '1y', fallthrough: false, redirect: false, index: false };
  return Router()
    .use('/_expo', express.static(`${root}/_expo`, forever))
    .use('/assets', express.static(`${root}/assets`, forever))
    .use(express.static(root, { index: false }))
    .get('/{*screen}', (_request, response) => response.sendFile('index.html', { root }));
}
