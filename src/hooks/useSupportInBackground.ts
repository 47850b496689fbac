export const useSupportInBackground = (): void => undefined;
