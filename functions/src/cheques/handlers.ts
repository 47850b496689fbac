import type { chequeCalls } from '../../../domain/cheques/calls';
import type { Handlers } from '../core/handler';

export const chequeHandlers: Handlers<typeof chequeCalls> = {};
