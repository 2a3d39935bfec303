export const heroes = {} as const;
