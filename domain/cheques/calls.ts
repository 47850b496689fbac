import { defineCalls } from '../contract/define';

export const chequeCalls = defineCalls({});
