export const API_PORT = process.env.E2E_API_PORT ?? '8090';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8091';
export const WATCH_PORT = process.env.E2E_WATCH_PORT ?? '8092';
export const API_URL = `http://127.0.0.1:${API_PORT}`;

/** Returns a database beside the one in DATABASE_URL, so that tests never touch development data. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///medley');
  url.pathname += '_e2e';
  return url.href;
}
