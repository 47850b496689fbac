import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';
import Share from 'react-native-share';
import { colors } from '../theme';
import type { Documents } from '../types/device';
import { mediaTypeOf } from '../utils/mediaType';
import { folderAt, removeCached, uriOf } from './files';

// On Android, the cache is the only private place from which react-native-share can share.
const saved = folderAt(`${CachesDirectoryPath}/documents`);

/** The viewer downloads a PDF at a web address to this file in the cache, and leaves it there. */
const DOWNLOAD = 'viewed.pdf';

export const documents: Documents = {
  async save(fileName, base64) {
    const path = await saved.pathFor(fileName);
    await writeFile(path, base64, 'base64');
    return uriOf(path);
  },
  async share(url, title) {
    await Share.open({ url, title, type: mediaTypeOf(title), failOnCancel: false });
  },
  async clear() {
    await Promise.all([saved.remove(), removeCached(DOWNLOAD)]);
  },
  Viewer: ({ uri, label, onError }) => (
    <View role="document" aria-label={label} style={{ flex: 1 }}>
      <Pdf
        source={{ uri, cacheFileName: DOWNLOAD }}
        trustAllCerts={false}
        style={{ flex: 1, backgroundColor: colors.page }}
        onError={onError}
      />
    </View>
  ),
};
