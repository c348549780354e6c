import { createFakeServices } from '@phone-shop/fakes';
import { App } from '@phone-shop/mobile/app';
import { expoSqliteDriver } from '@phone-shop/mobile/sqlite';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { addDownloads } from './browser-sharing';
import { createBrowserWebViewServices } from './browser-web-view';
import { showControlPanel } from './control-panel';

const defaultApiUrl = `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? '3000'}`;

const fakeServices = createFakeServices(
  { sqlite: expoSqliteDriver, secureStorage: localStorage, preferenceStorage: localStorage },
  {
    apiUrl: localStorage.getItem('apiUrl') ?? defaultApiUrl,
    fetch: (url, init) => fetch(url, init),
    languageCode: navigator.language.slice(0, 2),
  },
);
const services = {
  ...fakeServices,
  ...createBrowserWebViewServices(fakeServices),
  ...addDownloads(fakeServices),
};

// The browser console and the browser tests control the fakes through this global.
Object.assign(globalThis, { fakeServices: services });
showControlPanel(services);

function PreviewApp(): ReactNode {
  return (
    <App services={services}>
      <services.FakeAlertHost />
    </App>
  );
}

registerRootComponent(PreviewApp);
