import { ACCESSORY_TRADE_KINDS, type Accessory, type AccessoryTradeKind } from '@phone-shop/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunMutation } from '../../../data';
import { useCloseSavedForm } from '../../../forms';
import { useServices } from '../../../services';
import { Screen } from '../../../ui';
import { AccessoryBoundary } from '../accessory-boundary';
import { MovementForm, type MovementFields } from './movement-form';

function getInitialFields(accessory: Accessory, kind: AccessoryTradeKind): MovementFields {
  if (kind === 'gift') {
    return { quantity: 1, note: null };
  }
  const priceKurus = kind === 'sale' ? accessory.salePriceKurus : accessory.costPriceKurus;
  return {
    quantity: 1,
    unitPriceKurus: priceKurus ?? undefined,
    paymentMethod: 'cash',
    note: null,
  };
}

export function NewMovementScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ accessoryId: string; kind?: string }>();
  const { accessoryId } = params;
  const kind = ACCESSORY_TRADE_KINDS.find((value) => value === params.kind) ?? 'sale';
  const { random } = useServices();
  const runMutation = useRunMutation();
  const closeSavedForm = useCloseSavedForm();

  function getSubmitLabel(total: string | null): string {
    return total === null || kind === 'gift'
      ? t(`accessories.submit.${kind}`)
      : t(`accessories.submitTotal.${kind}`, { total });
  }

  async function recordMovement(fields: MovementFields): Promise<void> {
    const movementId = random.createId();
    await runMutation('accessories.move', { ...fields, movementId, accessoryId, kind });
    closeSavedForm(t(`accessories.recorded.${kind}`));
  }

  return (
    <Screen title={t(`accessories.kinds.${kind}`)}>
      <AccessoryBoundary accessoryId={accessoryId}>
        {(accessory) => (
          <MovementForm
            key={`${accessoryId}/${kind}`}
            accessory={accessory}
            kind={kind}
            initialFields={getInitialFields(accessory, kind)}
            priceField={kind === 'gift' ? 'hidden' : 'required'}
            getSubmitLabel={getSubmitLabel}
            onSave={recordMovement}
          />
        )}
      </AccessoryBoundary>
    </Screen>
  );
}
