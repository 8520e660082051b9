import type { LocalFile } from '@garaa/domain/media/media';
import { Directory, File, Paths } from 'expo-file-system';
import uuid from 'react-native-uuid';
import type { FileStore } from '../types';

const RETAINED_DIRECTORY_NAME = 'retained';

function getRetainedDirectory(): Directory {
  return new Directory(Paths.document, RETAINED_DIRECTORY_NAME);
}

function isRetained({ uri }: LocalFile): boolean {
  return uri.split('/').at(-2) === RETAINED_DIRECTORY_NAME;
}

/** iOS moves the app's container on each update, so a retained file is located by its name. */
function locateFile(file: LocalFile): File {
  return isRetained(file)
    ? new File(getRetainedDirectory(), Paths.basename(file.uri))
    : new File(file.uri);
}

export const fileStore: FileStore = {
  getUri: (file) => locateFile(file).uri,

  readBytes: async (file) => locateFile(file).bytes(),

  async retain(file) {
    const directory = getRetainedDirectory();
    directory.create({ idempotent: true });
    const source = locateFile(file);
    const copy = new File(directory, `${uuid.v4()}${source.extension}`);
    await source.copy(copy);
    return { ...file, uri: copy.uri };
  },

  async release(file) {
    const retainedFile = locateFile(file);
    if (isRetained(file) && retainedFile.exists) retainedFile.delete();
  },

  async releaseAll() {
    const directory = getRetainedDirectory();
    if (directory.exists) directory.delete();
  },
};
