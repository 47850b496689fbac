import * as v from 'valibot';
import { listOf } from './savedShapes';

const orNull = v.fallback(v.nullable(v.string()), null);

const message = v.pipe(
  v.looseObject({ photoUri: orNull, photoKey: orNull }),
  v.transform(({ photoUri, photoKey, ...rest }) => ({
    ...(photoUri && {
      attachment: { kind: 'photo', fileName: photoUri.replace(/^file:.*\//, '') },
    }),
    mediaKey: photoKey,
    ...rest,
  })),
);

const support = v.looseObject({
  draft: v.fallback(v.optional(message), undefined),
  outbox: listOf(message),
});

/** Format 1 saved a photo's whole uri, which stops working when iOS moves the app's folders. */
export const upgradeAttachments = (old: Record<string, unknown>) => ({
  support: v.parse(v.fallback(v.nullable(support), null), old.support),
});
