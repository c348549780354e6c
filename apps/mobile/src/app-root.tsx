import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AppProviders } from './app-providers';
import type { Services } from './services';

const routes = require.context('./app');

interface AppProps {
  services: Services;
  /** Views that the services draw above every screen. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}
