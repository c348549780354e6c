import { getDeviceName, type DeviceType } from '@phone-shop/domain';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ValueBinding } from '../../forms';
import {
  DeviceIllustration,
  IconCircle,
  ListRow,
  PageSheet,
  RowGroup,
  ScrollBody,
  SearchField,
  Text,
} from '../../ui';

export interface ModelChoice {
  catalogModelId: string | null;
  type: DeviceType;
  brand: string | null;
  modelText: string;
}

interface ModelFieldProps extends ValueBinding<ModelChoice | null> {
  colour: string | null;
  /** The device's valid IMEI, from which a model is suggested while `value` is null. */
  imei: string | null;
}

export function ModelField({ value, onChange, colour }: ModelFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const modelText = search.trim();

  function selectTypedModel(): void {
    onChange({ catalogModelId: null, type: 'phone', brand: null, modelText });
    setIsOpen(false);
  }

  return (
    <RowGroup>
      <ListRow
        leading={<DeviceIllustration type={value?.type ?? 'phone'} colour={colour} />}
        title={value ? getDeviceName(value) : t('catalog.chooseModel')}
        trailing={
          value && (
            <Text variant="bodyMedium" color="accent">
              {t('common.change')}
            </Text>
          )
        }
        hasChevron={!value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PageSheet title={t('catalog.model')} onClose={() => setIsOpen(false)}>
          <ScrollBody>
            <SearchField
              placeholder={t('catalog.searchPlaceholder')}
              value={search}
              onChangeText={setSearch}
              autoFocus
            />
            {modelText !== '' && (
              <RowGroup>
                <ListRow
                  leading={<IconCircle icon={PencilIcon} tone="accent" />}
                  title={t('catalog.useTypedModel', { modelText })}
                  onPress={selectTypedModel}
                />
              </RowGroup>
            )}
          </ScrollBody>
        </PageSheet>
      )}
    </RowGroup>
  );
}
