import {
  formatStorage,
  getBusinessDate,
  type CashCategory,
  type CashMovement,
} from '@phone-shop/domain';
import { router } from 'expo-router';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import HeadphonesIcon from 'lucide-react-native/icons/headphones';
import ReceiptTurkishLiraIcon from 'lucide-react-native/icons/receipt-turkish-lira';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import WrenchIcon from 'lucide-react-native/icons/wrench';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { arePropsDeepEqual } from '../../data';
import { joinDetails, useFormat } from '../../i18n';
import { IconCircle, ListRow, type IconComponent } from '../../ui';

const CATEGORY_ICONS: Record<CashCategory, IconComponent> = {
  device_purchase: SmartphoneIcon,
  device_sale: SmartphoneIcon,
  accessory_purchase: HeadphonesIcon,
  accessory_sale: HeadphonesIcon,
  receivable_payment: HandCoinsIcon,
  other_income: BanknoteIcon,
  expense: ReceiptTurkishLiraIcon,
  repair: WrenchIcon,
  refund: UndoIcon,
};

/** An automatic movement opens its source, which is the only place where it can be changed. */
function getMovementRoute(movement: CashMovement): string {
  const { id, category, sourceId, saleId, accessoryId, reversedAt } = movement;
  if (sourceId === null || reversedAt !== null) {
    return `/cash/${id}`;
  }
  if (category === 'receivable_payment') {
    return `/transactions/${saleId}`;
  }
  return accessoryId ? `/accessories/${accessoryId}` : `/transactions/${sourceId}`;
}

interface CashMovementRowProps {
  movement: CashMovement;
  /** Shows the day in place of the time for a movement before today. */
  showsDay?: boolean;
}

export const CashMovementRow = memo(function CashMovementRow({
  movement,
  showsDay,
}: CashMovementRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatSignedMoney, formatDay, formatTime } = useFormat();
  const isIncome = movement.direction === 'in';
  const isReversed = movement.reversedAt !== null;
  const category = t(`cash.categories.${movement.category}`);
  const title = joinDetails(
    movement.modelText,
    movement.note ?? (movement.storageGb !== null && formatStorage(movement.storageGb)),
  );
  const isToday = movement.businessDate === getBusinessDate(new Date());
  const time =
    showsDay && !isToday ? formatDay(movement.businessDate) : formatTime(movement.createdAt);

  return (
    <ListRow
      leading={
        <IconCircle
          icon={CATEGORY_ICONS[movement.category]}
          tone={isIncome && !isReversed ? 'success' : 'neutral'}
        />
      }
      title={title || category}
      subtitle={joinDetails(title && category, t(`cash.methods.${movement.paymentMethod}`))}
      value={formatSignedMoney(isIncome ? movement.amountKurus : -movement.amountKurus)}
      valueColor={isIncome ? 'success' : 'text'}
      caption={isReversed ? t('cash.reversed') : time}
      isPending={movement.version === null}
      isStruckThrough={isReversed}
      onPress={() => router.navigate(getMovementRoute(movement))}
    />
  );
}, arePropsDeepEqual);
