export const documentPolicies = {};
