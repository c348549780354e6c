import { router } from 'expo-router';
import ArrowDownToLineIcon from 'lucide-react-native/icons/arrow-down-to-line';
import HeadphonesIcon from 'lucide-react-native/icons/headphones';
import ReceiptTurkishLiraIcon from 'lucide-react-native/icons/receipt-turkish-lira';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile, ActionTileRow } from '../../ui';

export function QuickActions(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionTileRow>
      <ActionTile
        icon={ArrowDownToLineIcon}
        label={t('home.buy')}
        onPress={() => router.navigate('/devices/identify')}
      />
      <ActionTile
        icon={TagIcon}
        label={t('home.sell')}
        onPress={() => router.navigate('/devices/sell')}
      />
      <ActionTile
        icon={HeadphonesIcon}
        label={t('home.accessory')}
        onPress={() => router.navigate('/accessories/sell')}
      />
      <ActionTile
        icon={ReceiptTurkishLiraIcon}
        label={t('home.expense')}
        onPress={() => router.navigate('/cash/new')}
      />
    </ActionTileRow>
  );
}
