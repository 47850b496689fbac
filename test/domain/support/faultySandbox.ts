import * as example from '../../providers/example/sandboxes';
import { swallowingErrors } from './faultyProviders';

export const sms = async cleanups => swallowingErrors('send')(await example.sms(cleanups));
