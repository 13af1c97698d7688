import cors from '@fastify/cors';
import staticFiles from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { privacyRoutes } from './routes/privacy';
import type { Settings } from './settings';

const LOCAL_PAGE = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export async function buildApp(settings: Settings): Promise<FastifyInstance> {
  const app = Fastify();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  await app.register(cors, { origin: [LOCAL_PAGE], maxAge: 7200 });
  app.get('/health', () => ({ status: 'ok' }));
  await app.register(privacyRoutes);
  if (settings.WEB_DIR) await app.register(staticFiles, { root: settings.WEB_DIR });
  return app;
}
