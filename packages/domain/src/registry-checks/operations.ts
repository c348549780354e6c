export const registryCheckMutations = {};
