import { FileTooLargeError, type FilePort } from '@debris/client/ports/files';
import type * as DocumentPicker from 'expo-document-picker';
import type * as Sharing from 'expo-sharing';
import type { FileSystemLibrary } from '../storage/data-folder';

interface FileParts {
  picker: Pick<typeof DocumentPicker, 'getDocumentAsync'>;
  sharing: Pick<typeof Sharing, 'shareAsync'>;
  fileSystem: FileSystemLibrary;
}

export function createPhoneFiles({ picker, sharing, fileSystem }: FileParts): FilePort {
  const { Directory, File, Paths } = fileSystem;
  let sharedCount = 0;

  /** The receiving app may read a file long after the sheet closes, so it stays until next run. */
  function fileToShare(name: string) {
    const outbox = new Directory(Paths.cache, 'outbox');
    if (sharedCount === 0 && outbox.exists) outbox.delete();
    const folder = new Directory(outbox, String(++sharedCount));
    folder.create({ intermediates: true });
    return new File(folder, name.replace(/[/\\:*?"<>|[\]{}^`]/g, '-'));
  }

  return {
    async pick(maxBytes) {
      // No type filter: phones know no type for GeoJSON, and disagree about CSV's.
      const asset = (await picker.getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;
      const copy = new File(asset.uri);
      try {
        if (copy.size > maxBytes) throw new FileTooLargeError(maxBytes);
        return { name: asset.name, bytes: await copy.bytes() };
      } finally {
        copy.delete();
      }
    },
    async share({ name, bytes }, mimeType) {
      const file = fileToShare(name);
      file.create();
      await file.write(bytes);
      await sharing.shareAsync(file.uri, { mimeType });
    },
    async download({ url, name, onProgress }) {
      const file = await File.downloadFileAsync(url, fileToShare(name), {
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      await sharing.shareAsync(file.uri);
    },
  };
}
