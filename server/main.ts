import { buildApp } from './app';
import { readSettings } from './settings';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const app = await buildApp(settings);
  const address = await app.listen({ port: settings.PORT, host: settings.HOST });
  console.log(`Listening on ${address}`);
}

serve().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
