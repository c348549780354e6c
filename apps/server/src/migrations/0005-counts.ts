export const countsSql = `select 1;`;
