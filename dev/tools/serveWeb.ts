/** Serves a web export as a single-page app: `serveWeb.ts <directory> <port>`. */
import { createServer } from 'node:http';

import sirv from 'sirv';

import { LOOPBACK_HOST } from '../environment';

const [directory, port] = process.argv.slice(2);

createServer(sirv(directory, { single: true })).listen(Number(port), LOOPBACK_HOST);
