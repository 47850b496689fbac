import { bankControls } from './bankControls';
import { networkControls } from './networkControls';

/** What only a developer may do: play the outside world and the passing of time. */
export const controls = {
  ...bankControls,
  ...networkControls,
};

type Controls = typeof controls;

export type ControlName = keyof Controls;
export type ControlInput<Name extends ControlName> =
  Parameters<Controls[Name]> extends [unknown, ...infer Input] ? Input : never;
export type ControlOutput<Name extends ControlName> = Awaited<ReturnType<Controls[Name]>>;
