export const importsSql = `select 1;`;
