import {
  CHECKED_REGISTRY_STATUSES,
  DEVICE_TYPES,
  nameSchema,
  noteSchema,
  shortTextSchema,
} from '@phone-shop/domain';
import { useLocalSearchParams } from 'expo-router';
import { object, string } from 'yup';
import type { RegistryResult } from './registry-result';

const paramsSchema = object({
  registryStatus: string().oneOf(CHECKED_REGISTRY_STATUSES).required(),
  registryModelText: noteSchema,
  catalogModelId: nameSchema,
  deviceType: string().oneOf(DEVICE_TYPES),
  brand: shortTextSchema,
  modelText: nameSchema,
});

export function toRegistryParams(
  result: RegistryResult | undefined,
): Record<string, string | undefined> {
  if (!result) {
    return {};
  }
  const { registryStatus, registryModelText, model } = result;
  return {
    registryStatus,
    registryModelText: registryModelText ?? undefined,
    catalogModelId: model?.catalogModelId ?? undefined,
    deviceType: model?.type,
    brand: model?.brand ?? undefined,
    modelText: model?.modelText,
  };
}

/** Returns the result in the route's parameters, or undefined if it is missing or invalid. */
export function useRegistryParams(): RegistryResult | undefined {
  const params: unknown = useLocalSearchParams();
  if (!paramsSchema.isValidSync(params, { strict: true })) {
    return undefined;
  }
  const { catalogModelId = null, deviceType = 'phone', brand = null, modelText } = params;
  return {
    registryStatus: params.registryStatus,
    registryModelText: params.registryModelText ?? null,
    model: modelText ? { catalogModelId, type: deviceType, brand, modelText } : null,
  };
}
