import type { Documents } from '../../../src/types/device';
import { mediaTypeOf } from '../../../src/utils/mediaType';

const saved: string[] = [];

export const browserDocuments: Documents = {
  async save(fileName, base64) {
    const file = await fetch(`data:${mediaTypeOf(fileName)};base64,${base64}`);
    const uri = URL.createObjectURL(await file.blob());
    saved.push(uri);
    return uri;
  },
  share: async (href, download) =>
    Object.assign(document.createElement('a'), { href, download }).click(),
  clear: async () => saved.splice(0).forEach(uri => URL.revokeObjectURL(uri)),
  Viewer: ({ uri, label }) => <iframe title={label} src={uri} style={{ flex: 1, border: 0 }} />,
};
