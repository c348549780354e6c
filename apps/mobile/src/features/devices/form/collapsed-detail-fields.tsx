import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, RowGroup } from '../../../ui';
import { DETAIL_FIELD_NAMES, DetailFields } from './device-form-fields';
import type { DeviceFormValues } from './device-form-values';

/** Keeps the rarely used fields out of the way until they are asked for or one of them is invalid. */
export function CollapsedDetailFields({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { errors } = useFormState<DeviceFormValues>();
  if (!isExpanded && DETAIL_FIELD_NAMES.some((name) => errors[name])) {
    setIsExpanded(true);
  }

  if (isExpanded) {
    return (
      <>
        <DetailFields />
        {children}
      </>
    );
  }
  return (
    <RowGroup>
      <ListRow
        title={t('devices.moreDetails')}
        subtitle={t('devices.moreDetailsDescription')}
        trailing={<Icon icon={ChevronDownIcon} size={18} color="textMuted" />}
        onPress={() => setIsExpanded(true)}
      />
    </RowGroup>
  );
}
