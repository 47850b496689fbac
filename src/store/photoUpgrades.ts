// Format 1 saved each photo's whole uri, which stops working when iOS moves the app's folders.
import cloneDeepWith from 'lodash-es/cloneDeepWith';
import * as v from 'valibot';
import { listOf } from './savedShapes';

const fileNameIn = (uri: string) => uri.replace(/^file:.*\//, '');

const orNull = v.fallback(v.nullable(v.string()), null);

const message = v.pipe(
  v.looseObject({ photoUri: orNull, photoKey: orNull }),
  v.transform(({ photoUri, photoKey, ...rest }) => ({
    ...(photoUri && {
      attachment: { kind: 'photo', fileName: fileNameIn(photoUri) },
    }),
    mediaKey: photoKey,
    ...rest,
  })),
);

const support = v.looseObject({
  draft: v.fallback(v.optional(message), undefined),
  outbox: listOf(message),
});

export const upgradeAttachments = (old: Record<string, unknown>) => ({
  support: v.parse(v.fallback(v.nullable(support), null), old.support),
});

const withUri = v.looseObject({ uri: v.string() });

/** A cheque's two sides, an application's ID and selfie, and the photo with each unsent reply. */
export const upgradeDraftPhotos = ({
  application,
  cheque,
}: Record<string, unknown>): Record<string, unknown> =>
  cloneDeepWith({ application, cheque }, (part: unknown) =>
    v.is(withUri, part) ? { fileName: fileNameIn(part.uri), key: part.key } : undefined,
  );
