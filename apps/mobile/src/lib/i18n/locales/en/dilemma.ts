export const dilemma = {};
