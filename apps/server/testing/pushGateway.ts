import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/**
 * An operator's gateway on loopback. `pushes` holds the bodies it accepted, and `requests` every
 * try. Set `status` to make it fail, or `beforeReply` to act while a delivery is under way.
 */
export async function startPushGateway() {
  const gateway = { pushes: [], requests: [], status: 204, beforeReply: undefined };
  const server = createServer(async (request, response) => {
    const body = await json(request);
    gateway.requests.push({ headers: request.headers, body });
    await gateway.beforeReply?.();
    if (gateway.status < 300) {
      gateway.pushes.push(body);
    }
    response.writeHead(gateway.status).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(gateway, {
    url: `http://127.0.0.1:${server.address().port}/push`,
    close: () => new Promise(resolve => server.close(resolve).closeAllConnections()),
  });
}
