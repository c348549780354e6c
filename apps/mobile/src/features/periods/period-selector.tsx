import { addToDate, type PlainDate } from '@phone-shop/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useServices } from '../../services';
import { DetailRow, RowGroup, SegmentedControl } from '../../ui';
import type { PeriodKind, PeriodSelection } from './use-period';

const PERIOD_KINDS: PeriodKind[] = ['day', 'week', 'month', 'custom'];

function PeriodDateRow({
  label,
  date,
  onChange,
}: {
  label: string;
  date: PlainDate;
  onChange: (date: PlainDate) => void;
}): ReactNode {
  const { formatDate } = useFormat();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handleClose(pickedDate: PlainDate | null): void {
    setIsOpen(false);
    onChange(pickedDate ?? date);
  }

  return (
    <>
      <DetailRow
        label={label}
        value={formatDate(date)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DatePicker title={label} value={date} onClose={handleClose} />}
    </>
  );
}

export function PeriodSelector({ selection }: { selection: PeriodSelection }): ReactNode {
  const { t } = useTranslation();
  const { kind, period, setKind, setCustomDates } = selection;
  const lastDate = addToDate(period.endDate, -1, 'day');
  const options = PERIOD_KINDS.map((value) => ({ value, label: t(`common.periods.${value}`) }));
  return (
    <>
      <SegmentedControl
        label={t('common.period')}
        options={options}
        value={kind}
        onChange={setKind}
      />
      {kind === 'custom' && (
        <RowGroup>
          <PeriodDateRow
            label={t('common.firstDay')}
            date={period.startDate}
            onChange={(date) => setCustomDates(date, lastDate)}
          />
          <PeriodDateRow
            label={t('common.lastDay')}
            date={lastDate}
            onChange={(date) => setCustomDates(period.startDate, date)}
          />
        </RowGroup>
      )}
    </>
  );
}
