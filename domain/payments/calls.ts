import { defineCalls } from '../contract/define';

export const paymentCalls = defineCalls({});
