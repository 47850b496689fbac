import { statSync } from 'node:fs';

export const megabytesOf = (file: string) => statSync(file).size / 1e6;
