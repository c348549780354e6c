import { MAX_SALE_ACCESSORY_COUNT, type Purchase, type SaleAccessory } from '@phone-shop/domain';
import HeadphonesIcon from 'lucide-react-native/icons/headphones';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import { toAmountText } from '../../forms';
import { useFormat } from '../../i18n';
import { IconCircle, ListRow, Row, RowGroup } from '../../ui';
import type { Attachment } from '../documents/attachments';
import { AccessoryLineSheet } from './accessory-line-sheet';
import type { SaleFormValues } from './sale-form-values';
import { OptionChip } from './settlement-fields';
import { TradeInSheet } from './trade-in-sheet';

function AccessoryLineRow({
  line,
  onPress,
}: {
  line: SaleAccessory;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatSignedMoney } = useFormat();
  const accessory = useLocalQuery('accessories.get', { accessoryId: line.accessoryId }).data;
  return (
    <ListRow
      leading={<IconCircle icon={HeadphonesIcon} tone="accent" />}
      title={`${line.quantity} × ${accessory?.name ?? t('sales.accessory')}`}
      value={
        line.unitPriceKurus === null
          ? t('sales.gift')
          : formatSignedMoney(line.quantity * line.unitPriceKurus)
      }
      hasChevron
      onPress={onPress}
    />
  );
}

/** The optional trade-in and accessories of a sale. */
export function SaleExtras(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { control, setValue } = useFormContext<SaleFormValues>();
  const [tradeIn, tradeInAttachments, lines] = useWatch({
    control,
    name: ['tradeIn', 'tradeInAttachments', 'accessories'],
  });
  const [isTradeInOpen, setIsTradeInOpen] = useState(false);
  // An index equal to the line count adds a line.
  const [openLineIndex, setOpenLineIndex] = useState<number | null>(null);

  function saveTradeIn(purchase: Purchase | null, attachments: Attachment[]): void {
    setValue('tradeIn', purchase);
    setValue('tradeInAttachments', attachments);
    setValue('tradeInPrice', toAmountText(purchase?.priceKurus), { shouldDirty: true });
    setIsTradeInOpen(false);
  }

  function saveLine(index: number, line: SaleAccessory | null): void {
    const newLines = [...lines.slice(0, index), ...(line ? [line] : []), ...lines.slice(index + 1)];
    setValue('accessories', newLines, { shouldDirty: true });
    setOpenLineIndex(null);
  }

  return (
    <>
      {(tradeIn !== null || lines.length > 0) && (
        <RowGroup>
          {lines.map((line, index) => (
            <AccessoryLineRow key={index} line={line} onPress={() => setOpenLineIndex(index)} />
          ))}
          {tradeIn && (
            <ListRow
              leading={<IconCircle icon={RepeatIcon} tone="accent" />}
              title={tradeIn.device.modelText}
              subtitle={t('sales.tradeIn')}
              value={formatMoney(-tradeIn.priceKurus)}
              hasChevron
              onPress={() => setIsTradeInOpen(true)}
            />
          )}
        </RowGroup>
      )}
      <Row gap="sm" canWrap>
        {!tradeIn && (
          <OptionChip
            icon={RepeatIcon}
            label={t('sales.addTradeIn')}
            onPress={() => setIsTradeInOpen(true)}
          />
        )}
        {lines.length < MAX_SALE_ACCESSORY_COUNT && (
          <OptionChip
            icon={HeadphonesIcon}
            label={t('sales.addAccessory')}
            onPress={() => setOpenLineIndex(lines.length)}
          />
        )}
      </Row>
      {isTradeInOpen && (
        <TradeInSheet
          tradeIn={tradeIn}
          attachments={tradeInAttachments}
          onSave={saveTradeIn}
          onClose={() => setIsTradeInOpen(false)}
        />
      )}
      {openLineIndex !== null && (
        <AccessoryLineSheet
          line={lines[openLineIndex] ?? null}
          onSave={(line) => saveLine(openLineIndex, line)}
          onClose={() => setOpenLineIndex(null)}
        />
      )}
    </>
  );
}
