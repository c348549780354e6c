import type { Accessory, AccessoryMovement } from '@phone-shop/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../../data';
import { QueryBoundary } from '../../../feedback';
import { AccessoryBoundary } from '../accessory-boundary';

export interface MovementProps {
  movement: AccessoryMovement;
  accessory: Accessory;
}

/** Loads the route's movement and its accessory. */
export function MovementBoundary({
  children,
}: {
  children: (props: MovementProps) => ReactNode;
}): ReactNode {
  const { movementId } = useLocalSearchParams<{ movementId: string }>();
  const query = useLocalQuery('accessoryMovements.get', { movementId });
  return (
    <QueryBoundary query={query}>
      {(movement) => (
        <AccessoryBoundary accessoryId={movement.accessoryId}>
          {(accessory) => children({ movement, accessory })}
        </AccessoryBoundary>
      )}
    </QueryBoundary>
  );
}
