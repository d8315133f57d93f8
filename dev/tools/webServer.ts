import { createServer, type Server } from 'node:http';

import sirv from 'sirv';

import { LOOPBACK_HOST } from '../environment';
import { getTestStack } from './stack';

/** Serves the dev entry's web export as a single-page app, on the test stack's port. */
export function startWebServer(): Server {
  const handleRequest = sirv('dev/dist', { single: true });
  return createServer(handleRequest).listen(getTestStack().ports.app, LOOPBACK_HOST);
}
