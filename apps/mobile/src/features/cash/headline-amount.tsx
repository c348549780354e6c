import { formatAmountParts } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n';
import { Column, Text } from '../../ui';

/** A screen's main figure, with the kuruş set smaller. */
export function HeadlineAmount({
  label,
  amountKurus,
}: {
  label: string;
  amountKurus: number;
}): ReactNode {
  const { language, formatMoney } = useFormat();
  const { integer, fraction } = formatAmountParts(amountKurus, language);
  return (
    <Column accessible role="group" aria-label={`${label}: ${formatMoney(amountKurus)}`}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="display" maxFontSizeMultiplier={1.2}>
        {`${amountKurus < 0 ? '−' : ''}₺${integer}`}
        <Text
          variant="title"
          color="textMuted"
          maxFontSizeMultiplier={1.2}
          style={{ lineHeight: undefined }}
        >
          {fraction}
        </Text>
      </Text>
    </Column>
  );
}
