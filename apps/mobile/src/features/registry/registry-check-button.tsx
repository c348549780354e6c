import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../ui';
import { RegistryCheckSheet } from './registry-check-sheet';
import type { RegistryResult } from './registry-result';

export type { RegistryResult };

interface RegistryCheckButtonProps {
  imei: string | null;
  onResult: (result: RegistryResult) => void;
}

export function RegistryCheckButton({ imei, onResult }: RegistryCheckButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openCheck(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Button
        isFlexible
        variant="secondary"
        label={t('registry.title')}
        isDisabled={imei === null}
        onPress={openCheck}
      />
      {isOpen && imei !== null && (
        <RegistryCheckSheet
          imei={imei}
          canChooseModel
          onSave={onResult}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
