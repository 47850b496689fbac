import type { branchCalls } from '../../../domain/branches/calls';
import type { Handlers } from '../core/handler';

export const branchHandlers: Handlers<typeof branchCalls> = {};
