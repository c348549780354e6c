import type { AccessoryTradeKind } from '@phone-shop/domain';
import { router } from 'expo-router';

export type NewAccessoryParams = Partial<Record<'name' | 'sku', string>>;

export function openAccessory(accessoryId: string): void {
  router.navigate(`/accessories/${accessoryId}`);
}

export function openNewAccessory(params: NewAccessoryParams = {}): void {
  router.navigate({ pathname: '/accessories/new', params });
}

export function openNewMovement(accessoryId: string, kind: AccessoryTradeKind): void {
  router.navigate({ pathname: `/accessories/${accessoryId}/move`, params: { kind } });
}
