import { defineCalls } from '../contract/define';

export const perkCalls = defineCalls({});
