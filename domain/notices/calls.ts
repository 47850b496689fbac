import { defineCalls } from '../contract/define';

export const noticeCalls = defineCalls({});
