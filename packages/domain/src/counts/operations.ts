export const countQueries = {};

export const countMutations = {};
