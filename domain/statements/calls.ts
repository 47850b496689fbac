import { defineCalls } from '../contract/define';

export const statementCalls = defineCalls({});
