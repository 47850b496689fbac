import * as v from 'valibot';
import { upgradeInstructions } from './instructionUpgrade';
import { upgradeAttachments, upgradeDraftPhotos } from './photoUpgrades';
import { upgradeSession } from './sessionUpgrade';

/** A saved state by slice. It has not been checked, so any part may be missing or misshapen. */
export type SavedState = Record<string, unknown>;

/** Gives the slices that it replaces or adds. It reads what it needs leniently, and never throws. */
type Upgrade = (old: SavedState) => SavedState;

const withDraft = v.looseObject({ draft: v.unknown() });

/** 1.0.0 kept one application's draft, where there is now one for each product. */
const upgradeDrafts: Upgrade = ({ application }) =>
  v.is(withDraft, application)
    ? { application: { ...application, drafts: [application.draft] } }
    : {};

/**
 * From format 1 (release 1.0.0) to format 2: a function for each slice in which a field has moved or
 * changed its meaning. A new field needs none, and nor does one that has gone.
 */
const TO_FORMAT_2: Upgrade[] = [
  upgradeAttachments,
  upgradeDraftPhotos,
  upgradeDrafts,
  upgradeInstructions,
  upgradeSession,
];

const STEPS = [TO_FORMAT_2];

export const FORMAT = STEPS.length + 1;

export const upgradeState = (saved: SavedState, format: number): SavedState =>
  STEPS.slice(format - 1)
    .flat()
    .reduce((state, upgrade) => ({ ...state, ...upgrade(state) }), saved);
