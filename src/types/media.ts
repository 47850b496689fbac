export type MediaKind = 'cheque' | 'identity' | 'selfie' | 'support';

/** Where photos go. The bank connects a vendor; without one, adding a photo is refused. */
export interface MediaStore {
  /** Gives a key of up to 200 letters, digits, hyphens and underscores. */
  put(kind: MediaKind, localUri: string): Promise<string>;
  get(key: string): Promise<string>;
}
