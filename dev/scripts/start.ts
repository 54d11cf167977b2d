// Starts the Go dev server and Expo, and stops them all when one exits.
// --with-watch adds the watch preview. Other arguments go to `expo start`.
import concurrently from 'concurrently';

const WATCH_FLAG = '--with-watch';
const HOST = process.env.HOST ?? '127.0.0.1';
const PORT = process.env.PORT ?? '8080';
const APP_PORT = process.env.APP_PORT ?? '8081';
const WATCH_PORT = process.env.WATCH_PORT ?? '8082';
const apiUrl = `http://${HOST}:${PORT}`;
const hasWatch = process.argv.includes(WATCH_FLAG);
const expoArguments = process.argv
  .slice(2)
  .filter((argument) => argument !== WATCH_FLAG)
  .join(' ');

console.log(`
Medley
  Browser preview    http://localhost:${APP_PORT}
  Watch preview      ${hasWatch ? `http://localhost:${WATCH_PORT}` : 'run npm run dev:watch instead'}
  Development build  open it and choose http://${HOST}:${APP_PORT}
  API                ${apiUrl}
Press Ctrl-C to stop.
`);

const expoEnvironment = {
  EXPO_PUBLIC_API_URL: apiUrl,
  REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
  // Metro cannot serve a lazy chunk from src/, which is outside the dev project.
  EXPO_NO_METRO_LAZY: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};
const server = { name: 'server', command: 'go -C server run ./dev', env: { HOST, PORT }, prefixColor: 'magenta' };
const app = {
  name: 'app',
  command: `expo start dev --dev-client --port ${APP_PORT} ${expoArguments}`,
  env: expoEnvironment,
  prefixColor: 'cyan',
};
const watch = {
  name: 'watch',
  command: `expo start dev/watch --port ${WATCH_PORT} ${expoArguments}`,
  env: expoEnvironment,
  prefixColor: 'yellow',
};

const { result } = concurrently(hasWatch ? [server, app, watch] : [server, app], {
  killOthersOn: ['failure', 'success'],
});
result.catch(() => (process.exitCode = 1));
