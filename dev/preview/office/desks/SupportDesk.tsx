export const SupportDesk = () => null;
