import type { perkCalls } from '../../../domain/perks/calls';
import type { Handlers } from '../core/handler';

export const perkHandlers: Handlers<typeof perkCalls> = {};
