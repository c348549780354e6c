export const smsConfirmationQueries = {};

export const smsConfirmationMutations = {};
