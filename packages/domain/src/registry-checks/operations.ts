import { recordRegistryCheck } from './record-registry-check';

export const registryCheckMutations = {
  'devices.recordRegistryCheck': recordRegistryCheck,
};
