import { concurrently } from 'concurrently';
import { getLocalNetworkAddress } from './local-network-address';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const expoEnvironment = { EXPO_PUBLIC_API_PORT: process.env.PORT ?? '3000' };

console.log(`
  Preview    http://localhost:${PREVIEW_PORT} (the first load takes about a minute)
  Metro      http://${getLocalNetworkAddress()}:${METRO_PORT} (enter this URL in a development build)
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev:server' },
    {
      name: 'metro',
      command: `npm run --silent expo --workspace apps/mobile -- start --dev-client --port ${METRO_PORT}`,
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
