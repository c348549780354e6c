import { getDeviceName, type ModelChoice } from '@phone-shop/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import type { ValueBinding } from '../../forms';
import { Chip, Column, DeviceIllustration, ListRow, Row, RowGroup, Text } from '../../ui';
import { ModelPicker } from './model-picker';

export type { ModelChoice };

const MAX_CHIP_COUNT = 4;

function RecentModelChips({ onSelect }: { onSelect: (model: ModelChoice) => void }): ReactNode {
  const { data: models = [] } = useLocalQuery('suggestions.recentModels', {});
  if (models.length === 0) {
    return null;
  }
  return (
    <Row gap="sm" canWrap>
      {models.slice(0, MAX_CHIP_COUNT).map((model) => (
        <Chip key={getDeviceName(model)} label={model.modelText} onPress={() => onSelect(model)} />
      ))}
    </Row>
  );
}

interface ModelFieldProps extends ValueBinding<ModelChoice | null> {
  colour: string | null;
  /** The device's valid IMEI, from which a model is suggested until the user chooses one. */
  imei: string | null;
  /** Receives the suggested model in place of `onChange`, so that a form can stay unedited. */
  onSuggest?: (model: ModelChoice) => void;
}

export function ModelField({
  value,
  onChange,
  colour,
  imei,
  onSuggest = onChange,
}: ModelFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isChosenByUser, setIsChosenByUser] = useState(value !== null);
  const canSuggest = imei !== null && (value === null || !isChosenByUser);
  const { data: suggestion } = useLocalQuery(
    'suggestions.modelByImei',
    canSuggest ? { imei } : null,
  );
  const isSuggested = value !== null && value.modelText === suggestion?.modelText;

  useEffect(() => {
    if (suggestion && !isSuggested) {
      onSuggest(suggestion);
    }
  }, [suggestion, isSuggested, onSuggest]);

  function selectModel(model: ModelChoice): void {
    setIsChosenByUser(true);
    onChange(model);
  }

  return (
    <Column gap="sm">
      <RowGroup>
        <ListRow
          leading={<DeviceIllustration type={value?.type ?? 'phone'} colour={colour} />}
          title={value ? getDeviceName(value) : t('catalog.chooseModel')}
          subtitle={isSuggested ? t('catalog.suggestedFromImei') : null}
          trailing={
            value && (
              <Text variant="bodyMedium" color="accent">
                {t('common.change')}
              </Text>
            )
          }
          hasChevron={!value}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {value === null && <RecentModelChips onSelect={selectModel} />}
      {isPickerOpen && (
        <ModelPicker onSelect={selectModel} onClose={() => setIsPickerOpen(false)} />
      )}
    </Column>
  );
}
