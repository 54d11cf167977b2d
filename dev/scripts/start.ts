// Starts the Go dev server and Expo, and stops both when either exits. Arguments go to `expo start`.
import concurrently from 'concurrently';

const HOST = process.env.HOST ?? '127.0.0.1';
const PORT = process.env.PORT ?? '8080';
const APP_PORT = process.env.APP_PORT ?? '8081';
const apiUrl = `http://${HOST}:${PORT}`;

console.log(`
Medley
  Browser preview    http://localhost:${APP_PORT}
  Development build  open it and choose http://${HOST}:${APP_PORT}
  API                ${apiUrl}
Press Ctrl-C to stop.
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'go -C server run ./dev', env: { HOST, PORT }, prefixColor: 'magenta' },
    {
      name: 'app',
      command: `expo start dev --dev-client --port ${APP_PORT} ${process.argv.slice(2).join(' ')}`,
      env: {
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
        // Metro cannot serve a lazy chunk from src/, which is outside the dev project.
        EXPO_NO_METRO_LAZY: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      prefixColor: 'cyan',
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => (process.exitCode = 1));
