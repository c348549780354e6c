import type { PlainDate } from '@phone-shop/domain';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n';
import { useServices } from '../services';
import { useToday } from '../state/use-today';
import { DetailRow, MenuSheet, type MenuItem, type Option } from '../ui';
import type { ValueBinding } from './form-field';

interface DateRowProps extends ValueBinding<PlainDate | null> {
  label: string;
  /** The text for no date, such as "No warranty". */
  emptyLabel: string;
  presets: Option<PlainDate>[];
}

/** An optional date, chosen from presets or with the native date picker. */
export function DateRow({ label, emptyLabel, presets, value, onChange }: DateRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { DatePicker } = useServices();
  const today = useToday();
  const [openControl, setOpenControl] = useState<'menu' | 'picker' | null>(null);

  const menuItems: MenuItem[] = [
    {
      label: emptyLabel,
      icon: CalendarOffIcon,
      isSelected: value === null,
      onSelect: () => onChange(null),
    },
    ...presets.map((preset) => ({
      label: preset.label,
      description: formatDate(preset.value),
      icon: CalendarClockIcon,
      isSelected: value === preset.value,
      onSelect: () => onChange(preset.value),
    })),
    { label: t('common.pickDate'), icon: CalendarIcon, onSelect: () => setOpenControl('picker') },
  ];

  function handlePickerClose(date: PlainDate | null): void {
    setOpenControl(null);
    onChange(date ?? value);
  }

  return (
    <>
      <DetailRow
        label={label}
        value={value ? formatDate(value) : emptyLabel}
        hasChevron
        onPress={() => setOpenControl('menu')}
      />
      {openControl === 'menu' && (
        <MenuSheet title={label} items={menuItems} onClose={() => setOpenControl(null)} />
      )}
      {openControl === 'picker' && (
        <DatePicker title={label} value={value ?? today} onClose={handlePickerClose} />
      )}
    </>
  );
}
