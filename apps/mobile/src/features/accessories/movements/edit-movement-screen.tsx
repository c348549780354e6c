import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission, useRunMutation } from '../../../data';
import { PermissionBoundary } from '../../../feedback';
import { getChangedFields, useCloseSavedForm } from '../../../forms';
import { Screen } from '../../../ui';
import { MovementBoundary, type MovementProps } from './movement-boundary';
import { MovementForm, type MovementFields, type PriceField } from './movement-form';

function EditMovementForm({ movement, accessory }: MovementProps): ReactNode {
  const { t } = useTranslation();
  const runMutation = useRunMutation();
  const closeSavedForm = useCloseSavedForm();
  const canViewFinance = useHasPermission('viewFinance');
  const [initialFields] = useState<MovementFields>({
    quantity: Math.abs(movement.quantityDelta),
    unitPriceKurus: movement.unitPriceKurus ?? undefined,
    paymentMethod: movement.paymentMethod ?? undefined,
    note: movement.note,
  });

  function getPriceField(): PriceField {
    if (initialFields.unitPriceKurus !== undefined) {
      return 'required';
    }
    // Without `viewFinance`, a missing price may be a redacted one.
    return movement.kind === 'opening_stock' && canViewFinance ? 'optional' : 'hidden';
  }

  async function updateMovement(fields: MovementFields): Promise<void> {
    const changes = getChangedFields(initialFields, fields);
    await runMutation('accessoryMovements.update', { movementId: movement.id, changes });
    closeSavedForm(t('common.saved'));
  }

  return (
    <MovementForm
      accessory={accessory}
      kind={movement.kind}
      initialFields={initialFields}
      priceField={getPriceField()}
      getSubmitLabel={() => t('common.saveChanges')}
      onSave={updateMovement}
    />
  );
}

export function EditMovementScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('accessories.correctMovement')}>
      <PermissionBoundary permission="editPrices">
        <MovementBoundary>{(props) => <EditMovementForm {...props} />}</MovementBoundary>
      </PermissionBoundary>
    </Screen>
  );
}
