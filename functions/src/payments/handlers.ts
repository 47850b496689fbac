import type { paymentCalls } from '../../../domain/payments/calls';
import type { Handlers } from '../core/handler';

export const paymentHandlers: Handlers<typeof paymentCalls> = {};
