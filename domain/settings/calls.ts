import { defineCalls } from '../contract/define';

export const settingsCalls = defineCalls({});
