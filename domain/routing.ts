// Which function serves each call. The app and the server both ask here.
import { type CallName, definitionOf } from './contract';

/** The callable functions. Each is a service with its own cold start and quota, so they are few. */
export type CallableName = 'customerCalls' | 'agentCalls' | 'fileCalls';

export function callableOf(name: CallName): CallableName {
  const { access, makesFile } = definitionOf(name);
  if (makesFile) return 'fileCalls';
  return access === 'agent' ? 'agentCalls' : 'customerCalls';
}

/** Where a call is sent. Its name is in the path, so request logs and metrics tell calls apart. */
export const pathOf = (name: CallName) => `${callableOf(name)}/${name}`;
