import type { PlainDate } from '@phone-shop/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { BottomSheetHandle, DatePickerProps } from '../services';
import { Button, Column, spacing, Text, useTheme } from '../ui';
import { NativeBottomSheet } from './bottom-sheet';

const MONDAY = 1;

// The native pickers work in the phone's time zone, so both conversions use local time.
function toLocalDate(date: PlainDate): Date {
  return dayjs(date).hour(12).toDate();
}

function toPlainDate(date: Date): PlainDate {
  return dayjs(date).format('YYYY-MM-DD');
}

export function AndroidDatePicker({ value, onClose }: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const handleClose = useEffectEvent(onClose);
  useEffect(() => {
    DateTimePickerAndroid.open({
      value: toLocalDate(value),
      firstDayOfWeek: MONDAY,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => handleClose(toPlainDate(date)),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, t]);
  return null;
}

export function IosDatePicker({ title, value, onClose }: DatePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(value);
  const sheetRef = useRef<BottomSheetHandle>(null);
  const isConfirmed = useRef(false);

  function confirmDate(): void {
    isConfirmed.current = true;
    sheetRef.current?.close();
  }

  return (
    <NativeBottomSheet
      ref={sheetRef}
      backgroundColor={colors.surface}
      onClose={() => onClose(isConfirmed.current ? date : null)}
    >
      <Column gap="sm" style={{ padding: spacing.lg }}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Column align="center">
          <DateTimePicker
            mode="date"
            display="inline"
            value={toLocalDate(date)}
            locale={i18n.language}
            themeVariant={scheme}
            accentColor={colors.accent}
            onValueChange={(_event, selectedDate) => setDate(toPlainDate(selectedDate))}
          />
        </Column>
        <Button label={t('common.done')} onPress={confirmDate} />
      </Column>
    </NativeBottomSheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
