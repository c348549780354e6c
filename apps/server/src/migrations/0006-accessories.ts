export const accessoriesSql = `select 1;`;
