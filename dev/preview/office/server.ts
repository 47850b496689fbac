import { useQuery } from '@tanstack/react-query';
import { inMemoryPersistence } from 'firebase/auth';
import once from 'lodash-es/once';
import type { Answer, CallName, Input } from '../../../domain/contract';
import { isRefusal } from '../../../domain/core/refusal';
import { firebaseBackend } from '../../../src/services/firebaseBackend';
import { openEmulatedFirebase } from '../../emulatedFirebase';
import { LOOPBACK } from '../../emulators/address';
import { callControl } from '../../emulators/callControl';
import type { ControlInput, ControlName } from '../../functions/controls';

const OVERVIEW_EVERY_MS = 2000;

export const control = <Name extends ControlName>(name: Name, ...input: ControlInput<Name>) =>
  callControl(EMULATOR_PORTS, name, ...input);

/** Makes real calls as a test agent, who is signed in again whenever their session lapses. */
function agentWith(token: 'agentToken' | 'secondAgentToken') {
  const backend = once(() =>
    firebaseBackend(
      openEmulatedFirebase(LOOPBACK, EMULATOR_PORTS, inMemoryPersistence, token),
      null,
    ),
  );
  const signIn = async () => backend().signInWithToken(await control(token));
  let session: Promise<void> | undefined;

  return async function call<Name extends CallName>(
    name: Name,
    input: Input<Name>,
  ): Promise<Answer<Name>> {
    const used = (session ??= signIn());
    try {
      await used;
      return (await backend().call(name, input)) as Answer<Name>;
    } catch (error) {
      const hasLapsed = isRefusal(error, 'session_locked', 'session_ended');
      if (session === used && (hasLapsed || !isRefusal(error))) session = undefined;
      if (hasLapsed) return call(name, input);
      throw error;
    }
  };
}

export const asAgent = agentWith('agentToken');
export const asSecondAgent = agentWith('secondAgentToken');

/** The clock, the latest texts, every account, and a mark that moves when any customer's data does. */
export const useOverview = () =>
  useQuery({
    queryKey: ['overview'],
    queryFn: () => control('overview'),
    refetchInterval: OVERVIEW_EVERY_MS,
  }).data;

/** An agent's read. The panel makes it again after each action and each customer's change. */
export const useAgentRead = <Name extends CallName>(name: Name, input: Input<Name>) =>
  useQuery({ queryKey: ['office', name, input], queryFn: () => asAgent(name, input) });
