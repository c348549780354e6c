export const documentSchemaSql = ``;
