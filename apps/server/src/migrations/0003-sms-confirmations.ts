export const smsConfirmationsSql = `select 1;`;
