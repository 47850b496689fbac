/** A `document` is a PDF that is sent to support. The rest are photos. */
export type MediaKind = 'cheque' | 'identity' | 'selfie' | 'support' | 'document';

/**
 * Where photos and PDFs go. The bank connects a vendor; without one, adding either is refused.
 * docs/providers.md says what it must promise.
 */
export interface MediaStore {
  /** Gives a key of up to 200 letters, digits, hyphens and underscores. */
  put(kind: MediaKind, localUri: string): Promise<string>;
  /** Gives a URI that loads the file with no further credentials. */
  get(key: string): Promise<string>;
}
