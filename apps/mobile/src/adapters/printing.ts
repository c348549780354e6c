import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import TcpSocket from 'react-native-tcp-socket';
import type { PrinterAddress, PrinterConnection, PrintingServices } from '../services';
import { CONNECT_TIMEOUT_MS, createPrinterConnection } from './printer-connection';
import { discoverPrinters, isLocalNetworkDenied } from './printer-discovery';

const KEEP_AWAKE_TAG = 'print';

/** Keeps the screen awake while it is open, because a locked phone interrupts a batch. */
async function openConnection({ host, port }: PrinterAddress): Promise<PrinterConnection> {
  const socket = new TcpSocket.Socket().connect({ host, port, connectTimeout: CONNECT_TIMEOUT_MS });
  const connection = await createPrinterConnection(socket);
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(console.warn);
  return {
    ...connection,
    close() {
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(console.warn);
      connection.close();
    },
  };
}

async function readLabelFont(): Promise<Uint8Array> {
  // In a release build, `downloadAsync` copies from the app bundle and uses no network.
  const asset = await Asset.fromModule(Inter_600SemiBold).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}

export const nativePrintingServices: PrintingServices = {
  printing: { discoverPrinters, isLocalNetworkDenied, openConnection, readLabelFont },
};
