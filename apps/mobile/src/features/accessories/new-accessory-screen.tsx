import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunMutation } from '../../data';
import { useCloseSavedForm } from '../../forms';
import { useServices } from '../../services';
import { Screen } from '../../ui';
import { AccessoryForm, type AccessoryFields } from './accessory-form';
import type { NewAccessoryParams } from './accessory-routes';

export function NewAccessoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { name, sku } = useLocalSearchParams<NewAccessoryParams>();
  const { random } = useServices();
  const runMutation = useRunMutation();
  const closeSavedForm = useCloseSavedForm();

  async function createAccessory(fields: AccessoryFields, openingQuantity: number): Promise<void> {
    const accessoryId = random.createId();
    await runMutation('accessories.create', { ...fields, accessoryId, openingQuantity });
    closeSavedForm(t('accessories.added'));
  }

  return (
    <Screen title={t('accessories.new')}>
      <AccessoryForm initialAccessory={{ name, sku }} onSave={createAccessory} />
    </Screen>
  );
}
