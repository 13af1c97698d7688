import { z } from 'zod';

import { responses, type Routes } from './routes';

export const healthRoutes: Routes = async (app, { parts }) => {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether the backend and its database answer',
        response: responses(z.object({ status: z.literal('ok') })),
      },
    },
    async () => {
      await parts.db.selectFrom('purchases').select('product_id').limit(1).execute();
      return { status: 'ok' as const };
    },
  );
};
