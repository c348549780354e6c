import { SCAN_RESULTS, type CountSummary } from '@phone-shop/domain';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n';
import {
  Column,
  createStyles,
  Icon,
  ProgressBar,
  radii,
  Row,
  sizes,
  spacing,
  Statistic,
  StatisticRow,
  Text,
  Touchable,
  useBottomInset,
} from '../../../ui';
import { formatProgress } from '../count-progress';
import { useActiveProgress } from '../use-active-progress';
import { CountActions } from './count-actions';
import { RESULT_STYLES } from './result-styles';

export const PANEL_RADIUS = radii.card * 1.5;

interface CountPanelProps {
  count: CountSummary;
  onShowRemaining: () => void;
}

export function CountPanel({ count, onShowRemaining }: CountPanelProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormat();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const progress = useActiveProgress(count);
  if (!progress) {
    return null;
  }

  const { formatCount } = formatter;
  const { countedCount, expectedCount, remainingCount, fraction } = progress;
  const isComplete = fraction === 1;
  const linkColor = isComplete ? 'success' : 'accent';
  return (
    <Column gap="md" style={[styles.panel, { paddingBottom: bottomInset + spacing.md }]}>
      <Row justify="space-between" canWrap>
        <Text variant="display" isTabular maxFontSizeMultiplier={1.4}>
          {formatCount(countedCount)}
          <Text variant="title" color="textMuted" maxFontSizeMultiplier={1.4}>
            {` ${t('counts.ofExpected', { expected: formatCount(expectedCount) })}`}
          </Text>
        </Text>
        <Touchable onPress={onShowRemaining} style={styles.remainingLink}>
          <Text variant="bodyStrong" color={linkColor} isTabular>
            {isComplete
              ? t('counts.allFound')
              : t('counts.remaining', { value: formatCount(remainingCount) })}
          </Text>
          <Icon icon={ChevronRightIcon} size={18} color={linkColor} />
        </Touchable>
      </Row>
      <ProgressBar
        label={formatProgress(progress, formatter)}
        fraction={fraction}
        color="success"
      />
      <StatisticRow>
        {SCAN_RESULTS.map((result) => (
          <Statistic
            key={result}
            label={t(`counts.counters.${result}`)}
            value={formatCount(count.scanCounts[result])}
            markerColor={RESULT_STYLES[result].color}
          />
        ))}
      </StatisticRow>
      <CountActions countId={count.id} remainingCount={remainingCount} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.surface,
  },
  remainingLink: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
