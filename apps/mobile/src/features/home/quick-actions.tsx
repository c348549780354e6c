import { router } from 'expo-router';
import ArrowDownToLineIcon from 'lucide-react-native/icons/arrow-down-to-line';
import HeadphonesIcon from 'lucide-react-native/icons/headphones';
import ReceiptTurkishLiraIcon from 'lucide-react-native/icons/receipt-turkish-lira';
import StoreIcon from 'lucide-react-native/icons/store';
import TagIcon from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile, ActionTileRow, MenuSheet } from '../../ui';
import { useOwnedStores, useSelectStore } from '../stores/store-selection';

const QUICK_ACTIONS = [
  { name: 'buy', icon: ArrowDownToLineIcon, href: '/devices/identify' },
  { name: 'sell', icon: TagIcon, href: '/devices/sell' },
  { name: 'accessory', icon: HeadphonesIcon, href: '/accessories/sell' },
  { name: 'expense', icon: ReceiptTurkishLiraIcon, href: '/cash/new' },
] as const;

type QuickAction = (typeof QUICK_ACTIONS)[number];

function QuickActionTiles({ onPress }: { onPress: (action: QuickAction) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionTileRow>
      {QUICK_ACTIONS.map((action) => (
        <ActionTile
          key={action.name}
          icon={action.icon}
          label={t(`home.${action.name}`)}
          onPress={() => onPress(action)}
        />
      ))}
    </ActionTileRow>
  );
}

export function QuickActions(): ReactNode {
  return <QuickActionTiles onPress={({ href }) => router.navigate(href)} />;
}

/** Asks which store the action applies to, and switches to that store. */
export function AllStoresQuickActions(): ReactNode {
  const { t } = useTranslation();
  const stores = useOwnedStores();
  const selectStore = useSelectStore();
  const [action, setAction] = useState<QuickAction | null>(null);
  return (
    <>
      <QuickActionTiles onPress={setAction} />
      {action && (
        <MenuSheet
          title={t('home.chooseStore', { action: t(`home.${action.name}`) })}
          items={stores.map(({ id, name, city }) => ({
            label: name,
            description: city,
            icon: StoreIcon,
            onSelect() {
              selectStore(id);
              router.navigate(action.href);
            },
          }))}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}
