import { encodePrintJob, type LabelContent } from '@phone-shop/labels';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services';
import { useShowToast } from '../../ui';
import { usePrinterSettings, type Printer } from './printer-settings';
import { useRenderLabel } from './use-render-label';

export interface PrintProgress {
  sentCount: number;
  totalCount: number;
}

export interface PrintFailure extends PrintProgress {
  reason: 'unreachable' | 'denied' | 'internal';
  printer: Printer;
}

export interface PrintJob {
  /** Null unless a job is running. */
  progress: PrintProgress | null;
  failure: PrintFailure | null;
  /** Sends the labels in order, and resolves with the number sent, also after a failure. */
  printLabels: (printer: Printer, contents: LabelContent[]) => Promise<number>;
  /** Stops after the current label. Unmounting has the same effect. */
  cancelJob: () => void;
}

class PrinterConnectionError extends Error {}

function throwConnectionError(cause: unknown): never {
  throw new PrinterConnectionError('The printer connection failed', { cause });
}

export function usePrintJob(): PrintJob {
  const { t } = useTranslation();
  const { printing, playHaptic } = useServices();
  const settings = usePrinterSettings();
  const renderLabel = useRenderLabel();
  const showToast = useShowToast();
  const [progress, setProgress] = useState<PrintProgress | null>(null);
  const [failure, setFailure] = useState<PrintFailure | null>(null);
  const isCancelled = useRef(false);

  function cancelJob(): void {
    isCancelled.current = true;
  }
  useEffect(() => cancelJob, []);

  async function getFailureReason(error: unknown): Promise<PrintFailure['reason']> {
    if (!(error instanceof PrinterConnectionError)) {
      return 'internal';
    }
    return (await printing.isLocalNetworkDenied()) ? 'denied' : 'unreachable';
  }

  async function sendLabels(
    printer: Printer,
    contents: LabelContent[],
    onLabelSent: () => void,
  ): Promise<void> {
    const connection = await printing.openConnection(printer).catch(throwConnectionError);
    try {
      for (const content of contents) {
        if (isCancelled.current) {
          return;
        }
        const bitmap = await renderLabel(content);
        const bytes = encodePrintJob(bitmap, settings.labelSize, printer.language);
        await connection.writeBytes(bytes).catch(throwConnectionError);
        onLabelSent();
      }
    } finally {
      connection.close();
    }
  }

  async function printLabels(printer: Printer, contents: LabelContent[]): Promise<number> {
    const totalCount = contents.length;
    let sentCount = 0;
    isCancelled.current = false;
    setFailure(null);
    setProgress({ sentCount, totalCount });
    try {
      await sendLabels(printer, contents, () => {
        sentCount += 1;
        setProgress({ sentCount, totalCount });
      });
      if (sentCount > 0) {
        playHaptic('success');
        showToast({ message: t('printers.sent', { count: sentCount }) });
      }
    } catch (error) {
      setFailure({ reason: await getFailureReason(error), printer, sentCount, totalCount });
      playHaptic('error');
    }
    setProgress(null);
    return sentCount;
  }

  // A failure no longer applies once the user has edited or replaced the printer.
  const currentFailure = failure?.printer === settings.printer ? failure : null;
  return { progress, failure: currentFailure, printLabels, cancelJob };
}
