import type { DeviceRow, PageCursor, QueryOutput } from '@phone-shop/domain';
import { createLabelContent } from '@phone-shop/labels';
import { useState } from 'react';
import { useAccount, useConnection, useCurrentStore } from '../../data';
import { useToday } from '../../state/use-today';
import type { Printer } from '../printers/printer-settings';
import { usePrintJob, type PrintJob } from '../printers/use-print-job';
import { useOfferPublish } from './use-offer-publish';

export interface LabelBatch extends Omit<PrintJob, 'printLabels'> {
  selectedIds: ReadonlySet<string>;
  toggleDevice: (deviceId: string) => void;
  /** Selects every in-stock device that matches `search`, including pages not loaded yet. */
  selectAll: (search: string) => Promise<void>;
  clearSelection: () => void;
  /** Leaves only the unsent devices selected, so that printing again resumes the batch. */
  printSelection: (printer: Printer) => Promise<void>;
}

export function useLabelBatch(): LabelBatch {
  const { syncClient } = useConnection();
  const storeId = useCurrentStore().id;
  const { publicUrl } = useAccount();
  const today = useToday();
  const { printLabels, ...printJob } = usePrintJob();
  const offerPublish = useOfferPublish();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  async function listInStockIds(search?: string): Promise<string[]> {
    const deviceIds: string[] = [];
    let cursor: PageCursor | null = null;
    do {
      const page: QueryOutput<'devices.list'> = await syncClient.runQuery(storeId, 'devices.list', {
        status: 'in_stock',
        search,
        cursor,
      });
      deviceIds.push(...page.items.map((device) => device.id));
      cursor = page.nextCursor;
    } while (cursor);
    return deviceIds;
  }

  /** Returns the devices in list order, without any that left the stock after being selected. */
  async function getSelectedDevices(): Promise<DeviceRow[]> {
    const deviceIds = (await listInStockIds()).filter((deviceId) => selectedIds.has(deviceId));
    return Promise.all(
      deviceIds.map((deviceId) => syncClient.runQuery(storeId, 'devices.get', { deviceId })),
    );
  }

  function toggleDevice(deviceId: string): void {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(deviceId)) {
        nextIds.add(deviceId);
      }
      return nextIds;
    });
  }

  async function selectAll(search: string): Promise<void> {
    setSelectedIds(new Set(await listInStockIds(search)));
  }

  async function printSelection(printer: Printer): Promise<void> {
    const devices = await getSelectedDevices();
    const contents = devices.map((device) => createLabelContent(device, publicUrl, today));
    const sentCount = await printLabels(printer, contents);
    setSelectedIds(new Set(devices.slice(sentCount).map((device) => device.id)));
    await offerPublish(devices.slice(0, sentCount), 'label');
  }

  return {
    ...printJob,
    selectedIds,
    toggleDevice,
    selectAll,
    clearSelection: () => setSelectedIds(new Set()),
    printSelection,
  };
}
