import { Placeholder } from '../common';

export const NothingSaved = () => (
  <Placeholder
    icon="savings"
    title="Nothing saved yet"
    text="Money earns interest from the day that it arrives."
  />
);
