export const ApplicationDesk = () => null;
