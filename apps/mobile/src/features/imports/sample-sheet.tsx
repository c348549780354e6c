import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n';
import { createStyles, DIVIDER_WIDTH, radii, Row, spacing, Text } from '../../ui';

const SAMPLE_DEVICES = [
  { imei: '3569380…', model: 'iPhone 13', costKurus: 1_850_000 },
  { imei: '3520991…', model: 'Galaxy A54', costKurus: 900_000 },
  { imei: '8612340…', model: 'Redmi 12', costKurus: 475_000 },
];

/** An illustration of a spreadsheet that can be imported. */
export function SampleSheet(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const styles = useStyles();

  function renderRow(texts: string[], isHeader = false): ReactNode {
    return (
      <Row key={texts[0]} style={styles.grid}>
        {texts.map((text) => (
          <View key={text} style={[styles.cell, isHeader && styles.headerCell]}>
            <Text
              variant={isHeader ? 'captionMedium' : 'caption'}
              color={isHeader ? 'success' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {text}
            </Text>
          </View>
        ))}
      </Row>
    );
  }

  const titles = [t('imports.fields.imei'), t('imports.fields.model'), t('imports.sampleCost')];
  return (
    <View aria-hidden style={[styles.sheet, styles.grid]}>
      {renderRow(titles, true)}
      {SAMPLE_DEVICES.map(({ imei, model, costKurus }) =>
        renderRow([imei, model, formatMoney(costKurus)]),
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    borderRadius: radii.control,
    borderWidth: DIVIDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  grid: { gap: DIVIDER_WIDTH },
  cell: {
    flex: 1,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  headerCell: { backgroundColor: colors.successSubtle },
}));
