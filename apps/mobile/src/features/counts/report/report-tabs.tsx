import { REPORT_SECTIONS, type CountSummary, type ReportSection } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n';
import { createStyles, Row, sizes, spacing, Text, Touchable, useIsCompact } from '../../../ui';
import { getSectionSize } from '../count-progress';

interface ReportTabsProps {
  count: CountSummary;
  value: ReportSection;
  onChange: (section: ReportSection) => void;
}

export function ReportTabs({ count, value, onChange }: ReportTabsProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const styles = useStyles();
  const isCompact = useIsCompact();

  function renderTab(section: ReportSection): ReactNode {
    const isSelected = section === value;
    const color = isSelected ? 'accent' : 'textMuted';
    const label = t(`counts.sections.${section}`);
    const rowCount = formatCount(getSectionSize(count, section));
    return (
      <Touchable
        key={section}
        role="tab"
        aria-label={`${label}: ${rowCount}`}
        aria-selected={isSelected}
        onPress={() => onChange(section)}
        style={[styles.tab, isCompact && styles.compactTab, isSelected && styles.selectedTab]}
      >
        <Text variant="headline" color={color} isTabular>
          {rowCount}
        </Text>
        <Text variant="label" color={color} align="center">
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row role="tablist" align="stretch" canWrap={isCompact}>
      {REPORT_SECTIONS.map(renderTab)}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget + spacing.md,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  compactTab: { flexBasis: '50%' },
  selectedTab: { borderBottomColor: colors.accent },
}));
