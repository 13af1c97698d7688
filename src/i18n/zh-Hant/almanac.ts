export const almanac = {} as const;
