import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import HouseIcon from 'lucide-react-native/icons/house';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasPermission } from '../../data';
import { Icon, spacing, typography, useTheme, type IconComponent } from '../../ui';

const TAB_BAR_HEIGHT = 58;
const TAB_LABEL_MAX_WIDTH = 64;

function getTabOptions(title: string, icon: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={24} color={focused ? 'accent' : 'textMuted'} />
    ),
  };
}

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const canViewFinance = useHasPermission('viewFinance');
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          ...typography.label,
          fontFamily: typography.captionMedium.fontFamily,
          marginHorizontal: -spacing.xs,
          maxWidth: TAB_LABEL_MAX_WIDTH,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          elevation: 0,
        },
      }}
    >
      <Tabs.Screen name="index" options={getTabOptions(t('common.tabs.home'), HouseIcon)} />
      <Tabs.Screen
        name="devices"
        options={getTabOptions(t('common.tabs.devices'), SmartphoneIcon)}
      />
      <Tabs.Screen name="scan" options={getTabOptions(t('common.tabs.scan'), ScanLineIcon)} />
      <Tabs.Screen
        name="cash"
        options={{
          ...getTabOptions(t('common.tabs.cash'), WalletIcon),
          href: canViewFinance ? undefined : null,
        }}
      />
      <Tabs.Screen name="more" options={getTabOptions(t('common.tabs.more'), LayoutGridIcon)} />
    </Tabs>
  );
}
