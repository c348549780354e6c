import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { nativeServices } from './src/adapters';
import { clearSharedFiles } from './src/adapters/sharing';
import { App } from './src/app-root';

function ProductionApp(): ReactNode {
  return <App services={nativeServices} />;
}

clearSharedFiles();
registerRootComponent(ProductionApp);
