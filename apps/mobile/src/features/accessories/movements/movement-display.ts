import type { AccessoryMovementKind } from '@phone-shop/domain';
import ArrowDownToLineIcon from 'lucide-react-native/icons/arrow-down-to-line';
import DiffIcon from 'lucide-react-native/icons/diff';
import GiftIcon from 'lucide-react-native/icons/gift';
import PackageIcon from 'lucide-react-native/icons/package';
import TagIcon from 'lucide-react-native/icons/tag';
import type { Formatter } from '../../../i18n';
import type { IconComponent } from '../../../ui';

export const MOVEMENT_ICONS: Record<AccessoryMovementKind, IconComponent> = {
  opening_stock: PackageIcon,
  in: ArrowDownToLineIcon,
  sale: TagIcon,
  gift: GiftIcon,
  correction: DiffIcon,
};

export function formatQuantityDelta(quantityDelta: number, formatter: Formatter): string {
  return (quantityDelta < 0 ? '−' : '+') + formatter.formatCount(Math.abs(quantityDelta));
}
