import { once } from 'node:events';
import { connect, constants, createServer, type Http2Session } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { getLoopbackUrl, LOOPBACK_HOST } from '../config';

/** `lostReply` lets the server apply the commit and then resets the stream. */
export type CommitFault = 'lostReply' | 'expiredToken';

export interface FaultProxy {
  port: number;
  /** Each upcoming commit takes the first fault of this list. */
  commitFaults: CommitFault[];
  isOffline: boolean;
  stopProxy(): void;
}

const GRPC_UNAVAILABLE = 14;
const GRPC_UNAUTHENTICATED = 16;

/** Starts a gRPC proxy between the Node build of the Firestore client and the emulator. */
export async function startFaultProxy(emulatorPort: number): Promise<FaultProxy> {
  const upstream = connect(getLoopbackUrl(emulatorPort));
  const sessions: Http2Session[] = [upstream];
  const server = createServer().on('session', session => sessions.push(session));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const proxy: FaultProxy = {
    port: (server.address() as AddressInfo).port,
    commitFaults: [],
    isOffline: false,
    stopProxy() {
      server.close();
      sessions.forEach(session => session.destroy());
    },
  };

  server.on('stream', (stream, headers) => {
    const fault =
      !proxy.isOffline && headers[':path']?.endsWith('/Commit')
        ? proxy.commitFaults.shift()
        : undefined;
    stream.on('error', () => stream.destroy());
    if (proxy.isOffline || fault === 'expiredToken') {
      stream.respond(
        {
          'content-type': 'application/grpc',
          'grpc-status': fault ? GRPC_UNAUTHENTICATED : GRPC_UNAVAILABLE,
        },
        { endStream: true },
      );
      return;
    }
    const request = stream.pipe(upstream.request(headers)).on('error', () => stream.destroy());
    request.on('response', responseHeaders => {
      if (fault === 'lostReply') {
        stream.close(constants.NGHTTP2_CANCEL);
      } else if (!stream.destroyed && 'grpc-status' in responseHeaders) {
        stream.respond(responseHeaders, { endStream: true });
      } else if (!stream.destroyed) {
        stream.respond(responseHeaders, { waitForTrailers: true });
        request
          .on('trailers', trailers =>
            stream.once('wantTrailers', () => stream.sendTrailers(trailers)),
          )
          .pipe(stream);
      }
    });
  });
  return proxy;
}
