export const accessorySchemaSql = ``;
