import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import express, { type RequestHandler } from 'express';

import { createFunctions } from '@functions/createFunctions';

import { projectId, services } from './backend';
import { startTriggers } from './triggers';
import { getEmulatorAddress, LOOPBACK_HOST } from '../../dev/emulators';

/** The functions that answer 503, as in an outage. */
export const unavailableFunctions = new Set<string>();

function storeRawBody(request: IncomingMessage, _response: unknown, rawBody: Buffer) {
  Object.assign(request, { rawBody });
}

/** Serves the real functions over HTTP from this process, on the test's database and fakes. */
export async function startFunctionsServer({ hasTriggers = true } = {}) {
  const app = express().use(
    express.json({ verify: storeRawBody, limit: '32mb' }),
    express.raw({ verify: storeRawBody, limit: '32mb', type: '*/*' }),
  );
  for (const [name, handler] of Object.entries(createFunctions(services))) {
    const rejectIfUnavailable: RequestHandler = (_request, response, next) =>
      unavailableFunctions.has(name) ? response.sendStatus(503) : next();
    app.use(`/${name}`, rejectIfUnavailable, handler as unknown as RequestHandler);
  }

  const server = app.listen(0, LOOPBACK_HOST);
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  const stopTriggers = hasTriggers ? startTriggers() : undefined;
  const functionsUrl = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;

  return {
    address: { ...getEmulatorAddress(LOOPBACK_HOST), projectId, functionsUrl },
    stop() {
      stopTriggers?.();
      server.closeAllConnections();
      server.close();
    },
  };
}

export type FunctionsServer = Awaited<ReturnType<typeof startFunctionsServer>>;
