import type { ChatMessage } from '@chalkpack/core/generate/model';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface Served {
  url: string;
  close(): void;
}

/** A server on a free loopback port. */
export async function serve(listener: RequestListener): Promise<Served> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

interface ModelCall {
  path?: string;
  headers: IncomingHttpHeaders;
  body: { messages: ChatMessage[] };
  /** Resolves when the call is over, answered or not. */
  closed: Promise<unknown>;
  say(content: string, ending?: string): void;
  fail(status: number, text: string): void;
}

/** Speaks the OpenAI chat format. A call hangs until it is told what to say. */
export function fakeModelServer(onCall: (call: ModelCall) => void): Promise<Served> {
  return serve((request, response) => {
    void json(request).then((body) =>
      onCall({
        path: request.url,
        headers: request.headers,
        body: body as ModelCall['body'],
        closed: once(response, 'close'),
        say: (content, ending = 'stop') =>
          response.end(
            JSON.stringify({ choices: [{ message: { content }, finish_reason: ending }] }),
          ),
        fail: (status, text) => response.writeHead(status).end(text),
      }),
    );
  });
}
