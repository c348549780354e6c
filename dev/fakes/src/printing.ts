import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type {
  DiscoveredPrinter,
  PrinterAddress,
  PrinterConnection,
  PrinterDiscoveryListener,
  PrintingServices,
} from '@phone-shop/mobile/services';
import { Asset } from 'expo-asset';

export interface FakePrintingServices extends PrintingServices {
  fakePrinting: {
    advertisedPrinters: DiscoveredPrinter[];
    isLocalNetworkDenied: boolean;
    /** The printer becomes unreachable once it has received this many jobs. */
    maxJobCount: number;
    /** The duration of discovery and of each write. */
    latencyMs: number;
    receivedJobs: (PrinterAddress & { bytes: Uint8Array })[];
  };
}

async function readLabelFont(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(Inter_600SemiBold).uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Opens no socket: an address is only recorded with its job. */
export function createFakePrintingServices(): FakePrintingServices {
  const fakePrinting: FakePrintingServices['fakePrinting'] = {
    advertisedPrinters: [
      { name: 'Zebra ZD421-300dpi', host: '192.0.2.41', port: 9100 },
      { name: 'TSC TE210', host: '192.0.2.57', port: 9100 },
    ],
    isLocalNetworkDenied: false,
    maxJobCount: Infinity,
    latencyMs: 300,
    receivedJobs: [],
  };

  function discoverPrinters(listener: PrinterDiscoveryListener): () => void {
    const timer = setTimeout(() => {
      if (fakePrinting.isLocalNetworkDenied) {
        listener.onAccessDenied();
      } else {
        listener.onPrintersChange(fakePrinting.advertisedPrinters);
      }
    }, fakePrinting.latencyMs);
    return () => clearTimeout(timer);
  }

  function assertReachable(host: string): void {
    const { isLocalNetworkDenied, receivedJobs, maxJobCount } = fakePrinting;
    if (isLocalNetworkDenied || receivedJobs.length >= maxJobCount) {
      throw new Error(`host=${host} is unreachable`);
    }
  }

  async function openConnection({ host, port }: PrinterAddress): Promise<PrinterConnection> {
    assertReachable(host);
    return {
      async writeBytes(bytes) {
        await new Promise((resolve) => setTimeout(resolve, fakePrinting.latencyMs));
        assertReachable(host);
        fakePrinting.receivedJobs.push({ host, port, bytes });
      },
      close: () => undefined,
    };
  }

  return {
    fakePrinting,
    printing: {
      discoverPrinters,
      isLocalNetworkDenied: async () => fakePrinting.isLocalNetworkDenied,
      openConnection,
      readLabelFont,
    },
  };
}
