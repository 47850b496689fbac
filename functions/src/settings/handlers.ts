import type { settingsCalls } from '../../../domain/settings/calls';
import type { Handlers } from '../core/handler';

export const settingsHandlers: Handlers<typeof settingsCalls> = {};
