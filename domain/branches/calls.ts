import { defineCalls } from '../contract/define';

export const branchCalls = defineCalls({});
