export const smsConfirmationSchemaSql = ``;
