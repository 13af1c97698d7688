import { z } from 'zod';

import { wordLists } from '@/i18n/instance';
import { type Language, languageSchema } from '@/types/language';

import { responses, type Routes } from './routes';

/** Holds only the word lists' own text, so there is nothing to escape. */
function privacyPage(language: Language): string {
  const { title, sections } = wordLists[language].privacy;
  const parts = Object.values(sections).map((part) => `<h2>${part.title}</h2><p>${part.body}</p>`);
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark light">
<title>${title}</title>
<style>
body { font: 1rem/1.7 system-ui, sans-serif; margin: 0 auto; max-width: 40rem; padding: 1rem; }
h2 { font-size: 1.15rem; margin: 1.5rem 0 0; }
</style>
<main><h1>${title}</h1>${parts.join('\n')}</main>
</html>`;
}

export const privacyRoutes: Routes = async (app, { guards }) => {
  app.get(
    '/privacy',
    {
      onRequest: guards.get,
      schema: {
        summary: 'The privacy statement, as a web page',
        querystring: z.object({ language: languageSchema.default('zh-Hant') }),
        response: responses({ content: { 'text/html': { schema: z.string() } } }),
      },
    },
    (request, reply) => {
      reply.type('text/html; charset=utf-8');
      return privacyPage(request.query.language);
    },
  );
};
