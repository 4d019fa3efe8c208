import { shrinkPhoto } from '@debris/client/photos/shrink-photo';
import { PhotoError, type PhotoPort } from '@debris/client/ports/photos';
import { LIMITS } from '@debris/core/limits';
import type * as Manipulator from 'expo-image-manipulator';
import type * as Picker from 'expo-image-picker';
import { dataFolder, type FileSystemLibrary } from '../storage/data-folder';

interface PhotoParts {
  picker: Pick<
    typeof Picker,
    'requestCameraPermissionsAsync' | 'launchCameraAsync' | 'getPendingResultAsync'
  >;
  manipulator: Pick<typeof Manipulator, 'ImageManipulator' | 'SaveFormat'>;
  fileSystem: FileSystemLibrary;
}

/** A picture's memory is native, so the garbage collector is slow to free it. */
const render = (context: Manipulator.ImageManipulatorContext) =>
  context.renderAsync().finally(() => context.release());

export function createPhonePhotos({ picker, manipulator, fileSystem }: PhotoParts): PhotoPort {
  const { File } = fileSystem;
  const { ImageManipulator, SaveFormat } = manipulator;
  const folder = dataFolder(fileSystem, 'photos');
  const fileOf = (id: string) => new File(folder, `${id}.jpg`);
  const existing = (id: string) => (fileOf(id).exists ? fileOf(id) : null);

  /** Written under another name first, so that half a photo is never uploaded. */
  async function save(id: string, bytes: Uint8Array) {
    const part = new File(folder, `${id}.part`);
    part.create({ overwrite: true });
    await part.write(bytes);
    await part.move(fileOf(id), { overwrite: true });
  }

  async function toJpeg(uri: string) {
    // The size is read from the loaded picture, which has been turned upright.
    const upright = await render(
      ImageManipulator.manipulate(uri, { maxWidth: LIMITS.photoPx, maxHeight: LIMITS.photoPx }),
    );
    return shrinkPhoto(upright, async (size, compress) => {
      const picture = await render(ImageManipulator.manipulate(upright).resize(size));
      const saved = await picture
        .saveAsync({ format: SaveFormat.JPEG, compress })
        .finally(() => picture.release());
      const file = new File(saved.uri);
      return file.bytes().finally(() => file.delete());
    }).finally(() => upright.release());
  }

  async function keep(id: string, { assets }: Picker.ImagePickerResult) {
    const uri = assets?.[0]?.uri;
    if (!uri) return false;
    try {
      await save(id, await toJpeg(uri));
    } catch {
      throw new PhotoError('The photo could not be saved. Free some space and try again.');
    } finally {
      const original = new File(uri);
      if (original.exists) original.delete();
    }
    return true;
  }

  return {
    save,
    async take(id) {
      if (!(await picker.requestCameraPermissionsAsync()).granted) {
        throw new PhotoError('Allow the camera in the phone’s settings, then try again.');
      }
      const result = await picker.launchCameraAsync({ mediaTypes: 'images' }).catch(() => {
        throw new PhotoError(
          'The camera did not open. Close other apps that use it and try again.',
        );
      });
      return keep(id, result);
    },
    async recover(id) {
      const result = await picker.getPendingResultAsync();
      return result !== null && 'assets' in result && keep(id, result);
    },
    uri: async (id) => existing(id)?.uri ?? null,
    read: async (id) => existing(id)?.bytes() ?? null,
    delete: async (id) => existing(id)?.delete(),
  };
}
