import type { insightCalls } from '../../../domain/insights/calls';
import type { Handlers } from '../core/handler';

export const insightHandlers: Handlers<typeof insightCalls> = {};
