import { boolean, number, object, string, type InferType } from 'yup';
import {
  dateSchema,
  nameSchema,
  noteSchema,
  priceSchema,
  shortTextSchema,
} from '../operations/schemas';
import { parseImei, parseSerial } from '../values/identifiers';
import { DEVICE_CONDITIONS, DEVICE_TYPES } from './tables';

export const MAX_STORAGE_GB = 8192;

const imeiSchema = string().test(
  'imei',
  (text) => typeof text !== 'string' || parseImei(text) === text,
);
const serialSchema = string().test(
  'serial',
  (text) => typeof text !== 'string' || parseSerial(text) === text,
);

export const batteryHealthSchema = number().integer().min(1).max(100);

/** The fields that Purchase and Edit both accept. */
export const deviceFieldsSchema = object({
  imei: imeiSchema.nullable(),
  imei2: imeiSchema.nullable(),
  serial: serialSchema.nullable(),
  catalogModelId: nameSchema.nullable(),
  type: string().oneOf(DEVICE_TYPES),
  brand: shortTextSchema.nullable(),
  modelText: nameSchema.required(),
  colour: shortTextSchema.nullable(),
  storageGb: number().integer().min(1).max(MAX_STORAGE_GB).nullable(),
  condition: string().oneOf(DEVICE_CONDITIONS).required(),
  batteryHealthPercent: batteryHealthSchema.nullable(),
  replacedParts: noteSchema.nullable(),
  warrantyEnd: dateSchema.nullable(),
  listPriceKurus: priceSchema.nullable(),
  isPublic: boolean(),
}).exact();

export type DeviceFields = InferType<typeof deviceFieldsSchema>;
