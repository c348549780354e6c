import { createFakeServices, type FakeServices } from '@phone-shop/fakes';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppProviders } from '../../../apps/mobile/src/app-providers';
import { createAppStores } from '../../../apps/mobile/src/state/app-stores';
import type { ApiUser } from '../../../dev/demo/store-client';
import { createSqlJsDriver } from '../../support/sql-js';

declare const nodeFetch: typeof fetch;

export const server = { apiUrl: process.env.TEST_API_URL ?? '', fetch: nodeFetch };

function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    getItem: (key: string) => values.get(key) ?? null,
    setItem: (key: string, value: string) => values.set(key, value),
    removeItem: (key: string) => values.delete(key),
  };
}

/** Creates one phone's services, signed in as `user` if one is given. */
export function createPhone(user?: ApiUser, languageCode = 'en') {
  const storage = {
    sqlite: createSqlJsDriver(),
    secureStorage: createMemoryStorage(),
    preferenceStorage: createMemoryStorage(),
  };
  const services = createFakeServices(storage, { ...server, languageCode });
  if (user) {
    const { token, userId, email, expiresAt } = user;
    createAppStores(services).session.setState({
      credentials: { token, userId, email, expiresAt },
    });
  }
  return services;
}

/**
 * Renders the real routes. Unmounting and rendering with the same services restarts the app.
 * `renderRouter` is not used because its fake timers would expire the timeouts of real requests.
 */
export function renderApp(services: FakeServices, initialUrl = '/') {
  return render(
    <AppProviders services={services}>
      <ExpoRoot context={getMockContext('apps/mobile/src/app')} location={initialUrl} />
      <services.FakeAlertHost />
    </AppProviders>,
  );
}
