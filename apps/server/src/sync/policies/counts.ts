export const countPolicies = {};
