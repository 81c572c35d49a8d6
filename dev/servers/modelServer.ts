import type { ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { getLoopbackUrl, type Ports } from '../config';
import { buildDemoReply } from './demoReplies';
import { type DevServer, startHttpServer } from './loopback';
import type { ModelFault } from './modelFaults';

function sendCompletion(response: ServerResponse, content: string): void {
  response.setHeader('content-type', 'application/json');
  response.end(
    JSON.stringify({
      choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
    }),
  );
}

export const MODEL_RESPONDERS: Record<
  ModelFault,
  (response: ServerResponse, content: string) => unknown
> = {
  none: sendCompletion,
  disconnect: response => response.destroy(),
  hang: () => undefined,
  status429: response => response.writeHead(429).end('{"error":{"message":"Rate limit reached"}}'),
  status500: response => response.writeHead(500).end(),
  empty: response => sendCompletion(response, ' '),
  malformed: response => response.end('<html>Bad gateway</html>'),
};

/** Serves scripted chat completions. `RALLYFORM_MODEL_URL` points the functions at a real model instead. */
export async function startServer(ports: Ports): Promise<DevServer> {
  const faultsByText = new Map<string, ModelFault>();
  const stopServer = await startHttpServer(ports.model, async (request, response) => {
    const body = await readText(request);
    if (request.url === '/faults') {
      const { fault, matchText } = JSON.parse(body);
      faultsByText.set(matchText, fault);
      return response.end();
    }
    const { messages } = JSON.parse(body);
    const [, activeFault = 'none'] =
      [...faultsByText].find(
        ([matchText, fault]) => fault !== 'none' && body.includes(matchText),
      ) ?? [];
    return MODEL_RESPONDERS[activeFault](
      response,
      buildDemoReply(messages[0].content, messages.at(-1).content),
    );
  });
  return {
    parameters: {
      MODEL_URL:
        process.env.RALLYFORM_MODEL_URL ?? `${getLoopbackUrl(ports.model)}/v1/chat/completions`,
      MODEL_NAME: process.env.RALLYFORM_MODEL_NAME ?? 'demo',
      MODEL_TIMEOUT_MS: '30000',
    },
    secrets: { MODEL_API_KEY: process.env.RALLYFORM_MODEL_API_KEY || 'demo' },
    stopServer,
  };
}
