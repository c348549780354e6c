import type { Accessory } from '@phone-shop/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunMutation } from '../../data';
import { getChangedFields, useCloseSavedForm } from '../../forms';
import { Screen } from '../../ui';
import { AccessoryBoundary } from './accessory-boundary';
import { AccessoryForm, type AccessoryFields } from './accessory-form';

function EditAccessoryForm({ accessory }: { accessory: Accessory }): ReactNode {
  const { t } = useTranslation();
  // A change that syncs while the form is open must not count as this member's edit.
  const [initialAccessory] = useState(accessory);
  const runMutation = useRunMutation();
  const closeSavedForm = useCloseSavedForm();

  async function updateAccessory(fields: AccessoryFields): Promise<void> {
    const changes = getChangedFields<AccessoryFields>(initialAccessory, fields);
    await runMutation('accessories.update', { accessoryId: accessory.id, changes });
    closeSavedForm(t('common.saved'));
  }

  return <AccessoryForm initialAccessory={initialAccessory} onSave={updateAccessory} />;
}

export function EditAccessoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { accessoryId } = useLocalSearchParams<{ accessoryId: string }>();
  return (
    <Screen title={t('accessories.edit')}>
      <AccessoryBoundary accessoryId={accessoryId}>
        {(accessory) => <EditAccessoryForm accessory={accessory} />}
      </AccessoryBoundary>
    </Screen>
  );
}
