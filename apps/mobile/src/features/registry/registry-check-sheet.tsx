import GlobeIcon from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useConfirmDiscard } from '../../forms';
import { Column, IconButton, PageSheet, useTheme } from '../../ui';
import { QueryStep } from './query-step';
import type { RegistryResult } from './registry-result';
import { ResultStep } from './result-step';
import { useResultForm } from './use-result-form';

interface RegistryCheckSheetProps {
  imei: string;
  canChooseModel: boolean;
  /** If it rejects, the sheet stays open and shows the error. */
  onSave: (result: RegistryResult) => unknown;
  onClose: () => void;
}

export function RegistryCheckSheet({
  imei,
  canChooseModel,
  onSave,
  onClose,
}: RegistryCheckSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isResultStep, setIsResultStep] = useState(false);
  const resultForm = useResultForm(imei, async (result) => {
    await onSave(result);
    onClose();
  });
  const confirmDiscard = useConfirmDiscard(resultForm.form);

  function toggleStep(): void {
    // `Keyboard.dismiss` blurs only a `TextInput`, not a field of the web page.
    void KeyboardController.dismiss();
    setIsResultStep(!isResultStep);
  }

  // The result covers the page instead of replacing it, because a remounted page loses its result.
  return (
    <PageSheet
      title={t('registry.title')}
      onClose={() => void confirmDiscard(onClose)}
      headerAction={
        isResultStep && (
          <IconButton icon={GlobeIcon} label={t('registry.backToPage')} onPress={toggleStep} />
        )
      }
    >
      <Column isFlexible>
        <Column isFlexible aria-hidden={isResultStep} collapsable={false}>
          <QueryStep imei={imei} onContinue={toggleStep} onClose={onClose} />
        </Column>
        {isResultStep && (
          <Column style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
            <ResultStep resultForm={resultForm} canChooseModel={canChooseModel} />
          </Column>
        )}
      </Column>
    </PageSheet>
  );
}
