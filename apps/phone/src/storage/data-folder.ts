import type * as FileSystem from 'expo-file-system';

export type FileSystemLibrary = Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>;

/**
 * A folder that no backup includes: on iOS `modules/no-backup` marks `data` at every launch, and
 * on Android the manifest's backup rules leave out every file.
 */
export function dataFolder({ Directory, Paths }: FileSystemLibrary, ...path: string[]) {
  const folder = new Directory(Paths.document, 'data', ...path);
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}
