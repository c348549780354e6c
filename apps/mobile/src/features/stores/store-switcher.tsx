import { router } from 'expo-router';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import LayersIcon from 'lucide-react-native/icons/layers';
import PlusIcon from 'lucide-react-native/icons/plus';
import StoreIcon from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useCurrentStore } from '../../data';
import { useFormat } from '../../i18n';
import { usePreference } from '../../state/app-stores';
import { useToday } from '../../state/use-today';
import { Icon, MenuSheet, Row, sizes, Text, Touchable, type MenuItem } from '../../ui';
import { useOwnedStores, useSelectStore, useShowsAllStores } from './store-selection';

function useSwitcherItems(): MenuItem[] {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const currentStore = useCurrentStore();
  const ownedStoreCount = useOwnedStores().length;
  const showsAllStores = useShowsAllStores();
  const [, setShowsAllStores] = usePreference('showsAllStores');
  const selectStore = useSelectStore();

  const items: MenuItem[] = stores.map((store) => ({
    label: store.name,
    description: store.city,
    icon: StoreIcon,
    isSelected: !showsAllStores && store.id === currentStore.id,
    onSelect: () => selectStore(store.id),
  }));
  if (ownedStoreCount > 1) {
    items.push({
      label: t('stores.all'),
      description: t('stores.allDescription', { storeCount: ownedStoreCount }),
      icon: LayersIcon,
      isSelected: showsAllStores,
      onSelect: () => setShowsAllStores(true),
    });
  }
  items.push({
    label: t('stores.add'),
    icon: PlusIcon,
    onSelect: () => router.navigate('/stores/new'),
  });
  return items;
}

export function StoreSwitcher(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const currentStore = useCurrentStore();
  const showsAllStores = useShowsAllStores();
  const items = useSwitcherItems();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        accessibilityHint={t('stores.switch')}
        onPress={() => setIsOpen(true)}
        style={{ minHeight: sizes.touchTarget }}
      >
        <Text variant="caption" color="textMuted">
          {formatDate(today, t('home.datePattern'))}
        </Text>
        <Row gap="xs">
          <Text variant="title" numberOfLines={1} style={{ flexShrink: 1 }}>
            {showsAllStores ? t('stores.all') : currentStore.name}
          </Text>
          <Icon icon={ChevronDownIcon} size={20} color="textMuted" />
        </Row>
      </Touchable>
      {isOpen && (
        <MenuSheet title={t('stores.switch')} items={items} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
