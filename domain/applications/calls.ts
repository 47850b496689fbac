import { defineCalls } from '../contract/define';

export const applicationCalls = defineCalls({});
