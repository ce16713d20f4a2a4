import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

/** Serves a Node request listener on a free loopback port. */
export async function listenOnLoopback(listener) {
  const server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.closeAllConnections();
      await new Promise((closed) => server.close(closed));
    },
  };
}

/** Serves a Drive stand-in. An answer with `cutOff` loses its connection before its body ends. */
export function serveDrive(drive) {
  return listenOnLoopback(async (request, response) => {
    const { method, url, headers } = request;
    const answer = drive.handle({ method, url, headers, text: await text(request) });
    response.writeHead(answer.status, answer.headers);
    if (answer.cutOff) response.write(answer.text, () => response.destroy());
    else response.end(answer.text);
  });
}
