import { useEffect, useState } from 'react';
import { useServices, type DiscoveredPrinter } from '../../services';

const SEARCH_TIMEOUT_MS = 6000;

interface PrinterDiscovery {
  printers: DiscoveredPrinter[];
  isSearching: boolean;
  isDenied: boolean;
}

/** Browses while mounted, so a printer that answers after the timeout still appears. */
export function usePrinterDiscovery(): PrinterDiscovery {
  const { printing } = useServices();
  const [printers, setPrinters] = useState<DiscoveredPrinter[]>([]);
  const [isSearching, setIsSearching] = useState(true);
  const [hasDenialError, setHasDenialError] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSearching(false), SEARCH_TIMEOUT_MS);
    const stopDiscovery = printing.discoverPrinters({
      onPrintersChange: setPrinters,
      onAccessDenied: () => setHasDenialError(true),
    });
    return () => {
      clearTimeout(timer);
      stopDiscovery();
    };
  }, [printing]);

  // iOS can report a denial while its permission prompt is still open.
  return { printers, isSearching, isDenied: hasDenialError && printers.length === 0 };
}
