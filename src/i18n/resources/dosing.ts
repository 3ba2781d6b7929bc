export const dosing = {} as const;
