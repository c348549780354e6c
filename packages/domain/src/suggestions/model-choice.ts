import type { DeviceRow } from '../devices/tables';

export const MODEL_COLUMNS = ['catalogModelId', 'type', 'brand', 'modelText'] as const;

/** A catalog model, or a typed one whose `catalogModelId` is null. */
export type ModelChoice = Pick<DeviceRow, (typeof MODEL_COLUMNS)[number]>;
