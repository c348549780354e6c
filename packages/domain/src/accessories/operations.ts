export const accessoryQueries = {};

export const accessoryMutations = {};
