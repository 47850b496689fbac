export const HomeTiles = () => null;
