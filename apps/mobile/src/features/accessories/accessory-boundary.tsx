import type { Accessory } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data';
import { QueryBoundary } from '../../feedback';

interface AccessoryBoundaryProps {
  accessoryId: string;
  children: (accessory: Accessory) => ReactNode;
}

export function AccessoryBoundary({ accessoryId, children }: AccessoryBoundaryProps): ReactNode {
  const query = useLocalQuery('accessories.get', { accessoryId });
  return <QueryBoundary query={query}>{children}</QueryBoundary>;
}
