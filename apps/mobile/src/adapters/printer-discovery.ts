import Zeroconf from 'react-native-zeroconf';
import type { DiscoveredPrinter, PrinterDiscoveryListener } from '../services';

// Raw TCP printing. iOS browses only the types in `NSBonjourServices` of app.config.ts.
const SERVICE_TYPE = { type: 'pdl-datastream', protocol: 'tcp' };
const POLICY_DENIED_ERROR_CODE = -65570;

export async function isLocalNetworkDenied(): Promise<boolean> {
  const zeroconf = new Zeroconf();
  const status = await zeroconf.checkLocalNetworkAccess(SERVICE_TYPE).catch(() => 'unknown');
  zeroconf.removeDeviceListeners();
  return status === 'denied';
}

export function discoverPrinters({
  onPrintersChange,
  onAccessDenied,
}: PrinterDiscoveryListener): () => void {
  const zeroconf = new Zeroconf();
  const printersByName = new Map<string, DiscoveredPrinter>();

  zeroconf.on('resolved', ({ name, ipv4: [host], port }) => {
    if (host) {
      printersByName.set(name, { name, host, port });
      onPrintersChange([...printersByName.values()]);
    }
  });
  zeroconf.on('remove', (name) => {
    printersByName.delete(name);
    onPrintersChange([...printersByName.values()]);
  });
  // After any other error the list stays as it is, and the screen offers manual entry.
  zeroconf.on('error', ({ code }) => {
    if (code === POLICY_DENIED_ERROR_CODE) {
      onAccessDenied();
    }
  });
  zeroconf.scan(SERVICE_TYPE);

  return () => {
    zeroconf.stop();
    zeroconf.removeDeviceListeners();
  };
}
