import { defineCalls } from '../contract/define';

export const insightCalls = defineCalls({});
