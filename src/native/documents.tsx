import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import noop from 'lodash-es/noop';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';
import Share from 'react-native-share';
import { colors } from '../theme';
import type { Documents } from '../types/device';
import { mediaTypeOf } from '../utils/mediaType';
import { folderAt, removeCached, uriOf } from './files';
import { newUuid } from './uuid';

// On Android, the cache is the only private place from which react-native-share can share.
const saved = folderAt(`${CachesDirectoryPath}/documents`);

/** Starts the name of each file in the cache that a PDF at a web address is downloaded to. */
const DOWNLOAD_PREFIX = 'viewed-';

const Viewer: Documents['Viewer'] = ({ uri, label, onError }) => {
  // A download goes on after its viewer closes, so with a shared name it would replace the next PDF.
  const [cacheFileName] = useState(() => `${DOWNLOAD_PREFIX}${newUuid()}.pdf`);
  useEffect(() => () => void removeCached(cacheFileName).catch(noop), [cacheFileName]);
  return (
    <View role="document" aria-label={label} style={{ flex: 1 }}>
      <Pdf
        source={{ uri, cacheFileName }}
        trustAllCerts={false}
        style={{ flex: 1, backgroundColor: colors.page }}
        onError={onError}
      />
    </View>
  );
};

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
    await Promise.all([saved.remove(), removeCached(DOWNLOAD_PREFIX)]);
  },
  Viewer,
};
