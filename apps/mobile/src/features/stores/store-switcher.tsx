import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import StoreIcon from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useCurrentStore } from '../../data';
import { useFormat } from '../../i18n';
import { usePreference } from '../../state/app-stores';
import { useToday } from '../../state/use-today';
import { Icon, MenuSheet, Row, sizes, Text, Touchable } from '../../ui';

export function StoreSwitcher(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const { stores } = useAccount();
  const currentStore = useCurrentStore();
  const [, selectStore] = usePreference('selectedStoreId');
  const [isOpen, setIsOpen] = useState(false);

  const items = stores.map((store) => ({
    label: store.name,
    description: store.city,
    icon: StoreIcon,
    isSelected: store.id === currentStore.id,
    onSelect: () => selectStore(store.id),
  }));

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
            {currentStore.name}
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
