import type { supportCalls } from '../../../domain/support/calls';
import type { Handlers } from '../core/handler';

export const supportHandlers: Handlers<typeof supportCalls> = {};
