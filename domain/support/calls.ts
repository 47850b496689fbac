import { defineCalls } from '../contract/define';

export const supportCalls = defineCalls({});
