/** How the pretend phone can behave. The first of each is the default. */
export const CONDITIONS = {
  camera: ['sharp', 'blurred', 'small', 'refused'],
  uploads: ['work', 'fail'],
  biometrics: ['match', 'cancelled', 'changed', 'missing'],
  location: ['allowed', 'refused', 'lost'],
  notifications: ['allowed', 'refused'],
} as const;

export type Condition = keyof typeof CONDITIONS;

// In localStorage, so that the back-office panel and the journeys can set them.
export const conditionKey = (name: Condition) => `preview.${name}`;

export const condition = <Name extends Condition>(name: Name) =>
  (localStorage.getItem(conditionKey(name)) ??
    CONDITIONS[name][0]) as (typeof CONDITIONS)[Name][number];
