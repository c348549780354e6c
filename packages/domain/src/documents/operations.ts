export const documentQueries = {};

export const documentMutations = {};
