import type { statementCalls } from '../../../domain/statements/calls';
import type { Handlers } from '../core/handler';

export const statementHandlers: Handlers<typeof statementCalls> = {};
