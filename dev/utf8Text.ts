import { Refusal } from '../domain/core/refusal';

/** A file's text. Any other encoding is refused, since it would garble names without a sign. */
export function utf8Text(bytes: ArrayBuffer | Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(
      'invalid_input',
      'That file is not UTF-8 text. Save it as UTF-8 and try again.',
    );
  }
}
