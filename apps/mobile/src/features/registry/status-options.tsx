import { CHECKED_REGISTRY_STATUSES, type CheckedRegistryStatus } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { ValueBinding } from '../../forms';
import {
  createStyles,
  Icon,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  tones,
  Touchable,
  useTheme,
} from '../../ui';
import { STATUS_APPEARANCES } from './status-appearances';

const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

export function StatusOptions({
  value,
  onChange,
}: ValueBinding<CheckedRegistryStatus | null>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  function renderOption(status: CheckedRegistryStatus): ReactNode {
    const { icon, tone } = STATUS_APPEARANCES[status];
    const { foreground, background } = tones[tone];
    const isSelected = status === value;
    return (
      <Touchable
        key={status}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(status)}
        style={[
          styles.option,
          { flexBasis: fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%' },
          isSelected && { borderColor: colors[foreground], backgroundColor: colors[background] },
        ]}
      >
        <Icon icon={icon} size={20} color={foreground} />
        <Text variant="bodyMedium" color={isSelected ? foreground : 'text'}>
          {t(`registry.statuses.${status}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row role="radiogroup" aria-label={t('registry.result')} gap="sm" canWrap>
      {CHECKED_REGISTRY_STATUSES.map(renderOption)}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexGrow: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
}));
