import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

/** How long a request that is still arriving has, once the backend is closing. */
const GRACE_MS = 1000;

/**
 * Lets closing wait for the requests that are being answered, for up to `patienceMs`, and for
 * nothing else. Node would also wait for a connection that is silent, or kept alive after its reply.
 */
export function closePromptly(app: FastifyInstance, patienceMs: number): void {
  const { server } = app;
  const open = new Set<Socket>();
  const answering = new WeakSet<Socket>();

  server.on('connection', (socket) => {
    open.add(socket);
    socket.once('close', () => open.delete(socket));
  });
  app.addHook('preHandler', async ({ socket }) => void answering.add(socket));
  app.addHook('onResponse', async ({ socket }) => {
    answering.delete(socket);
    if (!server.listening) server.closeIdleConnections();
  });

  app.addHook('preClose', async () => {
    const sweep = setInterval(() => {
      for (const socket of open) if (!answering.has(socket)) socket.destroy();
    }, GRACE_MS).unref();
    const deadline = setTimeout(() => server.closeAllConnections(), patienceMs + GRACE_MS).unref();
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
}
