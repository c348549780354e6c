import { addToDate, getPeriod } from '@phone-shop/domain';
import type { DatePickerProps } from '@phone-shop/mobile/services';
import {
  Column,
  createStyles,
  IconButton,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@phone-shop/mobile/ui';
import dayjs from 'dayjs';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FakeBottomSheet } from './bottom-sheet';

const VISIBLE_DAY_COUNT = 42;

export function FakeDatePicker({ title, value, onClose }: DatePickerProps): ReactNode {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [month, setMonth] = useState(getPeriod('month', value).startDate);
  const firstDate = getPeriod('week', month).startDate;
  const dates = Array.from({ length: VISIBLE_DAY_COUNT }, (_, index) =>
    addToDate(firstDate, index, 'day'),
  );

  function renderDay(date: string): ReactNode {
    const color = dayjs(date).isSame(month, 'month') ? 'text' : 'textMuted';
    return (
      <Touchable
        key={date}
        aria-label={date}
        onPress={() => onClose(date)}
        style={[styles.day, date === value && styles.selectedDay]}
      >
        <Text color={date === value ? 'onAccent' : color}>{dayjs(date).date()}</Text>
      </Touchable>
    );
  }

  return (
    <FakeBottomSheet ref={null} backgroundColor={colors.surface} onClose={() => onClose(null)}>
      <Column style={{ padding: spacing.lg }}>
        <Text variant="headline" align="center">
          {title}
        </Text>
        <Row justify="space-between">
          <IconButton
            icon={ChevronLeftIcon}
            variant="accent"
            label="Previous month"
            onPress={() => setMonth(addToDate(month, -1, 'month'))}
          />
          <Text variant="bodyStrong">{dayjs(month).locale(i18n.language).format('MMMM YYYY')}</Text>
          <IconButton
            icon={ChevronRightIcon}
            variant="accent"
            label="Next month"
            onPress={() => setMonth(addToDate(month, 1, 'month'))}
          />
        </Row>
        <Row canWrap>{dates.map(renderDay)}</Row>
      </Column>
    </FakeBottomSheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: {
    width: '14.28%',
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedDay: { backgroundColor: colors.accent },
}));
