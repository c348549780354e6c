import type { SyncedRow } from '../operations/synced-row';
import type { PlainDate, Timestamp } from '../values/period';

export const DEVICE_TYPES = ['phone', 'tablet', 'smart'] as const;
export type DeviceType = (typeof DEVICE_TYPES)[number];

export const DEVICE_CONDITIONS = ['new', 'used', 'refurbished'] as const;
export type DeviceCondition = (typeof DEVICE_CONDITIONS)[number];

export const DEVICE_STATUSES = ['in_stock', 'sold', 'transferred', 'written_off'] as const;
export type DeviceStatus = (typeof DEVICE_STATUSES)[number];

export const REGISTRY_STATUSES = [
  'registered',
  'unregistered',
  'refurbished',
  'cloned',
  'blocked',
  'unknown',
  'unchecked',
] as const;
export type RegistryStatus = (typeof REGISTRY_STATUSES)[number];

export interface DeviceRow extends SyncedRow {
  imei: string | null;
  imei2: string | null;
  serial: string | null;
  labelCode: string;
  catalogModelId: string | null;
  type: DeviceType;
  brand: string | null;
  modelText: string;
  colour: string | null;
  storageGb: number | null;
  condition: DeviceCondition;
  batteryHealthPercent: number | null;
  replacedParts: string | null;
  warrantyEnd: PlainDate | null;
  listPriceKurus: number | null;
  isPublic: boolean;
  registryStatus: RegistryStatus;
  registryModelText: string | null;
  registryCheckedAt: Timestamp | null;
  status: DeviceStatus;
  statusChangedAt: Timestamp;
  /** The transaction that started the current cycle: a purchase, opening stock or a transfer. */
  purchaseId: string;
  /** The sale that closed the current cycle, while the status is `sold`. */
  saleId: string | null;
  stockedAt: Timestamp;
  /** Normalized brand and model. */
  searchText: string;
  /** Normalized IMEIs and serial number. */
  identifierText: string;
  createdBy: string;
  createdAt: Timestamp;
  deletedAt: Timestamp | null;
}
