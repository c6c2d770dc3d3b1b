import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  request as sendRequest,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';

import { LOOPBACK_HOST, PORTS } from '../../dev/emulators';

/** A "request" fault keeps the request from the emulator; a "response" fault loses its answer. */
export type Fault = 'dropRequest' | 'stallRequest' | 'dropResponse' | 'stallResponse';

interface ProxyOptions {
  chooseFault?: (url: string) => Fault | undefined;
  onRequestText?: (text: string) => void;
  onResponseText?: (text: string) => void;
}

function forwardRequest(request: IncomingMessage, response: ServerResponse, options: ProxyOptions) {
  const { method, url = '', headers } = request;
  const fault = method === 'OPTIONS' ? undefined : options.chooseFault?.(url);
  if (fault === 'dropRequest') response.destroy();
  if (fault === 'dropRequest' || fault === 'stallRequest') return;

  const upstream = sendRequest({
    host: LOOPBACK_HOST,
    port: PORTS.firestore,
    path: url,
    method,
    headers,
    agent: false,
  });
  upstream.on('error', () => response.destroy());
  upstream.on('response', (upstreamResponse) => {
    upstreamResponse.on('error', () => response.destroy());
    if (fault === 'dropResponse') response.destroy();
    if (fault) return;
    upstreamResponse.on('data', (chunk) => options.onResponseText?.(String(chunk)));
    upstreamResponse.pipe(
      response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers),
    );
  });
  request.on('data', (chunk) => options.onRequestText?.(String(chunk)));
  request.pipe(upstream);
  response.on('close', () => upstream.destroy());
}

/** Starts a loopback proxy in front of the Firestore emulator, to inject faults or observe traffic. */
export async function startFirestoreProxy(options: ProxyOptions) {
  const server = createServer((request, response) => forwardRequest(request, response, options));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    cutConnections: () => server.closeAllConnections(),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
