import { type Dialect, PostgresDialect, type PostgresPoolClient } from 'kysely';
import { Pool } from 'pg';

/** `patienceMs` is how long a connection or a statement may take. */
export function postgres(connectionString: string, patienceMs = 10_000): Dialect {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: patienceMs,
    query_timeout: patienceMs,
  });
  // An error that nobody hears ends the process. The pool hears only those of idle connections,
  // and a busy connection's also fails its statement, which reports it.
  pool.on('error', ({ message }) => console.error(`PostgreSQL: ${message}`));
  pool.on('connect', (client) => client.on('error', () => undefined));

  /** Kysely would put a connection back even while it is stuck on a statement that timed out. */
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    let hasFailed = false;
    const query = (text: string, values: unknown[]): Promise<unknown> =>
      client.query(text, values).catch((error: unknown) => {
        hasFailed = true;
        throw error;
      });
    return {
      query: query as PostgresPoolClient['query'],
      release: () => client.release(hasFailed),
    };
  }

  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
