export const BranchDesk = () => null;
