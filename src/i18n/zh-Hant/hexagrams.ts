export const hexagrams = {} as const;
