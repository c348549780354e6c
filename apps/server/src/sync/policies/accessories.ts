export const accessoryPolicies = {};
