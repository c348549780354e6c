export const documentsSql = `select 1;`;
