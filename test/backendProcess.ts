import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const ROOT = join(__dirname, '..');
const FROM_SOURCE = [process.execPath, '--import', 'tsx', 'server/main.ts'];

/** For load that all comes from one address. */
export const NO_ADDRESS_LIMITS = {
  ADDRESS_REQUESTS_A_MINUTE: '1000000000',
  ADDRESS_TEXTS_AN_HOUR: '1000000000',
};

/** Runs the backend as a process of its own on a free port, with only the settings given. */
export async function spawnBackend(
  settings: Record<string, string>,
  [program = '', ...args] = FROM_SOURCE,
  cwd = ROOT,
) {
  const child = spawn(program, args, {
    cwd,
    env: { PATH: process.env.PATH, NODE_ENV: 'production', PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit');
  const [line] = await Promise.race([once(createInterface(child.stdout), 'line'), ended]);
  const url = /^Listening on (\S+)/.exec(line)?.[1];
  if (!url) throw new Error(`The backend did not start: ${line}`);
  return {
    url,
    pid: child.pid,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await ended)[0];
    },
  };
}
