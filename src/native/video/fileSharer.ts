import { CachesDirectoryPath, copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { FileSharer } from '../../services/video';
import { toFilePath, toFileUri } from './filePaths';
import { removeIfPresent } from './fileStore';

/** The library's Android FileProvider serves the cache directory and not the app's documents. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared-clip`;

/** The copy outlives the call, because the receiving app can read it after the sheet closes. */
export const fileSharer: FileSharer = {
  async shareFile({ uri, contentType }, fileName) {
    const filePath = `${SHARE_DIRECTORY}/${fileName}`;
    await removeIfPresent(SHARE_DIRECTORY);
    await mkdir(SHARE_DIRECTORY);
    await copyFile(toFilePath(uri), filePath);
    await Share.open({ url: toFileUri(filePath), type: contentType, failOnCancel: false });
  },
  removeSharedCopy: () => removeIfPresent(SHARE_DIRECTORY),
};
