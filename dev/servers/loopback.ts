import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { LOOPBACK_HOST, type Ports } from '../config';

/** The stand-in for an operator's endpoint, with the function settings that point at it. */
export interface DevServer {
  parameters: Record<string, string>;
  /** Each value must be non-empty, or the emulator requests it from Secret Manager. */
  secrets: Record<string, string>;
  stopServer(): Promise<void>;
}

/** The export of each `*Server.ts` file in this directory. The stack starts them all. */
export interface DevServerModule {
  startServer(ports: Ports): Promise<DevServer>;
}

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

/** Serves `handleRequest` on loopback with CORS for local pages. Returns the stop function. */
export async function startHttpServer(
  port: number,
  handleRequest: (request: IncomingMessage, response: ServerResponse) => Promise<unknown> | unknown,
): Promise<() => Promise<void>> {
  const server = createServer(async (request, response) => {
    const { origin = '' } = request.headers;
    if (LOOPBACK_ORIGIN_PATTERN.test(origin)) {
      response.setHeader('access-control-allow-origin', origin);
      response.setHeader('access-control-allow-methods', '*');
      response.setHeader('access-control-allow-headers', '*');
      response.setHeader('access-control-expose-headers', '*');
    }
    try {
      await (request.method === 'OPTIONS' ? response.end() : handleRequest(request, response));
    } catch (error) {
      response.statusCode = 500;
      response.end(String(error));
    }
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}
