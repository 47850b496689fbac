import { REGION } from '../../domain/core/define';
import type { ControlInput, ControlName, ControlOutput } from '../functions/controls';
import { LOOPBACK, type Ports, PROJECT_ID } from './address';

export const functionUrl = (ports: Ports, name: string): string =>
  `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/${REGION}/${name}`;

/** Works one of the dev server's controls. They need no sign-in. */
export async function callControl<Name extends ControlName>(
  ports: Ports,
  name: Name,
  ...[input]: ControlInput<Name>
): Promise<ControlOutput<Name>> {
  const response = await fetch(functionUrl(ports, 'devControl'), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data: { name, input } }),
  });
  const body = (await response.json()) as { result: ControlOutput<Name>; error?: Error };
  if (body.error) throw new Error(body.error.message);
  return body.result;
}
