export const FindBranchRow = () => null;
