export const useNoticeAlerts = (): void => undefined;
