import type { RegistryResult } from './registry-check-button';

export function toRegistryParams(
  _result: RegistryResult | undefined,
): Record<string, string | undefined> {
  return {};
}

export function useRegistryParams(): RegistryResult | undefined {
  return undefined;
}
