export const countSchemaSql = ``;
