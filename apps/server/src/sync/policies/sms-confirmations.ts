export const smsConfirmationPolicies = {};
