import type { LabelFormat, LabelSize, PrinterModel } from '@phone-shop/labels';
import { useStore, type StoreApi } from 'zustand';
import { useServices, type DiscoveredPrinter, type KeyValueStorage } from '../../services';
import { createPersistedStore } from '../../state/app-stores';

// Without a printer the label can only be shared, and the higher resolution scales better.
const DPI_WITHOUT_PRINTER = 300;

export type Printer = DiscoveredPrinter & PrinterModel;

interface PrinterSettings {
  printer: Printer | null;
  labelSize: LabelSize;
}

const storesByStorage = new WeakMap<KeyValueStorage, StoreApi<PrinterSettings>>();

function getSettingsStore(storage: KeyValueStorage): StoreApi<PrinterSettings> {
  const store =
    storesByStorage.get(storage) ??
    createPersistedStore<PrinterSettings>(storage, 'printerSettings', {
      printer: null,
      labelSize: '50x30',
    });
  storesByStorage.set(storage, store);
  return store;
}

/** The settings belong to the phone, and are not synced. */
export function usePrinterSettings(): PrinterSettings & {
  updateSettings: (changes: Partial<PrinterSettings>) => void;
} {
  const store = getSettingsStore(useServices().preferenceStorage);
  return { ...useStore(store), updateSettings: store.setState };
}

export function useLabelFormat(): LabelFormat {
  const { printer, labelSize } = usePrinterSettings();
  return { size: labelSize, dpi: printer?.dpi ?? DPI_WITHOUT_PRINTER };
}
