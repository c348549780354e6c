export const suggestionQueries = {};
