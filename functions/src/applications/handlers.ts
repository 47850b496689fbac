import type { applicationCalls } from '../../../domain/applications/calls';
import type { Handlers } from '../core/handler';

export const applicationHandlers: Handlers<typeof applicationCalls> = {};
