export const stopImport = {} as const;
