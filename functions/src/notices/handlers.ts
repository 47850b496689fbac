import type { noticeCalls } from '../../../domain/notices/calls';
import type { Handlers } from '../core/handler';

export const noticeHandlers: Handlers<typeof noticeCalls> = {};
