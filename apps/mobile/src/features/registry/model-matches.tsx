import { getDeviceName } from '@phone-shop/domain';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import WandSparklesIcon from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useIsOffline } from '../../data';
import { Button, DeviceIllustration, Icon, ListRow, Notice, RowGroup } from '../../ui';
import { ModelPicker } from '../catalog/model-picker';
import type { ResultForm } from './use-result-form';

export function ModelMatches({ resultForm }: { resultForm: ResultForm }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { form, matches, matchModel, selectMatch, pickModel } = resultForm;
  const [modelText, selectedModel] = useWatch({
    control: form.control,
    name: ['modelText', 'model'],
  });

  function showMatches(): void {
    Keyboard.dismiss();
    matchModel();
  }

  return (
    <>
      {matches === null && (
        <Button
          variant="secondary"
          icon={WandSparklesIcon}
          label={t('registry.match')}
          isDisabled={isOffline || modelText.trim() === ''}
          onPress={showMatches}
        />
      )}
      {matches === null && isOffline && (
        <Notice tone="caution" message={t('registry.matchOffline')} />
      )}
      {matches !== null && !selectedModel && (
        <Notice tone="caution" message={t('registry.noMatch')} />
      )}
      {matches !== null && matches.length > 0 && (
        <RowGroup>
          {matches.map(({ model, confidence }) => {
            const isSelected = model.catalogModelId === selectedModel?.catalogModelId;
            return (
              <ListRow
                key={getDeviceName(model)}
                role="radio"
                aria-checked={isSelected}
                leading={<DeviceIllustration type={model.type} colour={null} />}
                title={getDeviceName(model)}
                subtitle={
                  confidence === null
                    ? null
                    : t('registry.confidence', { percent: Math.round(confidence * 100) })
                }
                trailing={
                  <Icon
                    icon={isSelected ? CircleCheckIcon : CircleIcon}
                    color={isSelected ? 'accent' : 'textMuted'}
                  />
                }
                onPress={() => selectMatch(model)}
              />
            );
          })}
        </RowGroup>
      )}
      <Button
        variant="plain"
        label={t('registry.pickFromCatalog')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <ModelPicker onSelect={pickModel} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
