import { useMutation } from '@tanstack/react-query';
import FileClockIcon from 'lucide-react-native/icons/file-clock';
import FilePenLineIcon from 'lucide-react-native/icons/file-pen-line';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import PrinterIcon from 'lucide-react-native/icons/printer';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useConnection, useCurrentStore } from '../../data';
import { useFormat } from '../../i18n';
import { useServices } from '../../services';
import { MenuSheet, useShowToast, type IconComponent, type MenuItem } from '../../ui';
import { createPaperwork, type PaperworkRequest } from './create-paperwork';

const ICONS: Record<PaperworkRequest['kind'], IconComponent> = {
  purchaseAgreement: FilePenLineIcon,
  tradeInAgreement: FilePenLineIcon,
  saleSummary: FileTextIcon,
  deviceHistory: FileClockIcon,
};

type PaperworkJob = PaperworkRequest & { output: 'print' | 'share' };

function useRunPaperworkJob(): (job: PaperworkJob) => Promise<void> {
  const formatter = useFormat();
  const { pdf, sharing } = useServices();
  const { syncClient } = useConnection();
  const store = useCurrentStore();
  const accountStores = useAccount().stores;

  return async ({ output, ...request }) => {
    const { markup, fileName } = await createPaperwork(
      {
        store,
        formatter,
        accountStores,
        runQuery: (name, input) => syncClient.runQuery(store.id, name, input),
      },
      request,
    );
    if (output === 'print') {
      await pdf.printPdf(markup);
    } else {
      const bytes = await pdf.renderPdf(markup);
      await sharing.shareFile({ fileName, mimeType: 'application/pdf', bytes });
    }
  };
}

/** Returns one item for each request, and the Print or Share sheet that the caller must render. */
export function usePaperworkMenu(requests: PaperworkRequest[]): {
  items: MenuItem[];
  sheet: ReactNode;
} {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [selectedRequest, setSelectedRequest] = useState<PaperworkRequest | null>(null);
  const job = useMutation({
    mutationFn: useRunPaperworkJob(),
    onError: () => showToast({ message: t('paperwork.failed'), isError: true }),
  });

  const items = requests.map((request) => {
    const isPreparing = job.isPending && job.variables.kind === request.kind;
    return {
      label: t(`paperwork.titles.${request.kind}`),
      description: isPreparing
        ? t('paperwork.preparing')
        : t(`paperwork.descriptions.${request.kind}`),
      icon: ICONS[request.kind],
      onSelect: () => setSelectedRequest(request),
    };
  });
  const sheet = selectedRequest && (
    <MenuSheet
      title={t(`paperwork.titles.${selectedRequest.kind}`)}
      items={[
        {
          label: t('paperwork.print'),
          description: t('paperwork.printDescription'),
          icon: PrinterIcon,
          onSelect: () => job.mutate({ ...selectedRequest, output: 'print' }),
        },
        {
          label: t('paperwork.share'),
          description: t('paperwork.shareDescription'),
          icon: ShareIcon,
          onSelect: () => job.mutate({ ...selectedRequest, output: 'share' }),
        },
      ]}
      onClose={() => setSelectedRequest(null)}
    />
  );
  return { items, sheet };
}
