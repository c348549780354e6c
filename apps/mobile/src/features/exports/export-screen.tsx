import { EXPORT_PERMISSIONS, type ExportKind, type Period } from '@phone-shop/domain';
import { useMutation } from '@tanstack/react-query';
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import PackageIcon from 'lucide-react-native/icons/package';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import UsersIcon from 'lucide-react-native/icons/users';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission, useIsOffline } from '../../data';
import { OfflineReason } from '../../forms';
import { getErrorMessage, useFormat } from '../../i18n';
import { useServices } from '../../services';
import { Notice, RowGroup, Screen, ScrollBody, Section, useShowToast } from '../../ui';
import { PeriodSelector } from '../periods/period-selector';
import { usePeriod } from '../periods/use-period';
import { ExportRow } from './export-row';
import { PriceListSheet } from './price-list-sheet';
import { useExportRequests } from './use-export-requests';

const KIND_ICONS = {
  devices: SmartphoneIcon,
  accessories: PackageIcon,
  customers: UsersIcon,
  transactions: ArrowLeftRightIcon,
  cash: WalletIcon,
};

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatPeriod } = useFormat();
  const { sharing } = useServices();
  const { fetchSpreadsheet } = useExportRequests();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const canViewFinance = useHasPermission('viewFinance');
  const canExportCash = useHasPermission(EXPORT_PERMISSIONS.cash);
  const selection = usePeriod('month');
  const [isPriceListOpen, setIsPriceListOpen] = useState(false);
  const shareMutation = useMutation({
    async mutationFn({ kind, period }: { kind: ExportKind; period: Period | null }) {
      await sharing.shareFile(await fetchSpreadsheet(kind, period));
    },
    onError: (error) => showToast({ message: getErrorMessage(error), isError: true }),
  });
  const isDisabled = isOffline || shareMutation.isPending;

  function renderRow(kind: ExportKind, period: Period | null = null): ReactNode {
    return (
      <ExportRow
        icon={KIND_ICONS[kind]}
        title={t(`exporting.kinds.${kind}.title`)}
        description={t(`exporting.kinds.${kind}.description`)}
        isDisabled={isDisabled}
        isBusy={shareMutation.isPending && shareMutation.variables.kind === kind}
        onPress={() => shareMutation.mutate({ kind, period })}
      />
    );
  }

  return (
    <Screen title={t('settings.export')}>
      <ScrollBody>
        <OfflineReason />
        <RowGroup>
          <ExportRow
            icon={MessageCircleIcon}
            title={t('exporting.priceList.title')}
            description={t('exporting.priceList.description')}
            isDisabled={isDisabled}
            onPress={() => setIsPriceListOpen(true)}
          />
        </RowGroup>
        <Section title={t('exporting.periodSection')} detail={formatPeriod(selection.period)}>
          <PeriodSelector selection={selection} />
          <RowGroup>
            {renderRow('transactions', selection.period)}
            {canExportCash && renderRow('cash', selection.period)}
          </RowGroup>
        </Section>
        <Section title={t('exporting.recordSection')}>
          <RowGroup>
            {renderRow('devices')}
            {renderRow('accessories')}
            {renderRow('customers')}
          </RowGroup>
        </Section>
        {!canViewFinance && <Notice tone="neutral" message={t('exporting.hiddenCosts')} />}
      </ScrollBody>
      {isPriceListOpen && <PriceListSheet onClose={() => setIsPriceListOpen(false)} />}
    </Screen>
  );
}
