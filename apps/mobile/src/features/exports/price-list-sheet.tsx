import { useQuery } from '@tanstack/react-query';
import ShareIcon from 'lucide-react-native/icons/share';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary, useRunAction } from '../../feedback';
import { useServices } from '../../services';
import { Button, Card, EmptyState, PageSheet, ScrollBody, Text } from '../../ui';
import { useExportRequests } from './use-export-requests';

export function PriceListSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const runAction = useRunAction();
  const { fetchPriceList } = useExportRequests();
  const query = useQuery({ queryKey: ['priceList'], queryFn: fetchPriceList, gcTime: 0 });

  function renderMessage(text: string): ReactNode {
    if (text === '') {
      return (
        <ScrollBody>
          <EmptyState
            icon={SmartphoneIcon}
            title={t('exporting.priceList.emptyTitle')}
            message={t('exporting.priceList.emptyMessage')}
            action={{ label: t('common.done'), variant: 'secondary', onPress: onClose }}
          />
        </ScrollBody>
      );
    }
    const shareButton = (
      <Button
        icon={ShareIcon}
        label={t('exporting.priceList.share')}
        onPress={() => runAction(() => sharing.shareText(text))}
      />
    );
    return (
      <ScrollBody footer={shareButton}>
        <Card>
          <Text variant="caption" selectable>
            {text}
          </Text>
        </Card>
      </ScrollBody>
    );
  }

  return (
    <PageSheet title={t('exporting.priceList.title')} onClose={onClose}>
      <QueryBoundary query={query}>{renderMessage}</QueryBoundary>
    </PageSheet>
  );
}
