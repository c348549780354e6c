export interface PrinterAddress {
  host: string;
  port: number;
}

export interface DiscoveredPrinter extends PrinterAddress {
  name: string;
}

export interface PrinterDiscoveryListener {
  /** Receives the complete list after each change. */
  onPrintersChange: (printers: DiscoveredPrinter[]) => void;
  onAccessDenied: () => void;
}

export interface PrinterConnection {
  /** Resolves once the socket has accepted `bytes`. Raw printing has no acknowledgement. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): void;
}

export interface PrintingServices {
  printing: {
    /** Browses the local network until the returned function is called. */
    discoverPrinters(listener: PrinterDiscoveryListener): () => void;
    isLocalNetworkDenied(): Promise<boolean>;
    openConnection(address: PrinterAddress): Promise<PrinterConnection>;
    /** Returns the bundled TrueType file. */
    readLabelFont(): Promise<Uint8Array>;
  };
}
