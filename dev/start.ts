import { concurrently } from 'concurrently';

const PREVIEW_PORT = 8082;

const expoEnvironment = { EXPO_PUBLIC_API_PORT: process.env.PORT ?? '3000' };

console.log(`
  Preview    http://localhost:${PREVIEW_PORT}
  Metro      http://localhost:8081 (for a development build on a phone)
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev:server' },
    {
      name: 'metro',
      command: 'npm run --silent expo --workspace apps/mobile -- start --dev-client --port 8081',
      env: expoEnvironment,
    },
    {
      name: 'preview',
      command: `npm run --silent expo --workspace dev/preview -- start --localhost --port ${PREVIEW_PORT}`,
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'magenta', 'green'] },
);
await result.catch(() => process.exit(1));
