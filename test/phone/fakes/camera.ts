import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';

/**
 * expo-image-picker's and expo-image-manipulator's APIs. A picture is a size, and `detail` is its
 * JPEG's bytes per pixel at full quality. `saved` is the size of the last JPEG written.
 */
export function createFakeCamera(os, { File, Paths }) {
  const camera = {
    allowed: true,
    shot: { width: 3024, height: 4032 },
    detail: 0.2,
    saved: null,
    unreleased: 0,
  };
  const shots = new Map();
  let pending = null;

  /** A JPEG's header, which gives its size, and then zeros. */
  function cacheFile({ width, height }, length) {
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    const jpeg = Buffer.alloc(length);
    jpeg.write('ffd8ffe00002ffc0001108', 'hex');
    jpeg.writeUInt16BE(height, 11);
    jpeg.writeUInt16BE(width, 13);
    writeFileSync(file.path, jpeg);
    return file.uri;
  }

  function shoot() {
    if (!camera.shot) return { canceled: true, assets: null };
    const uri = cacheFile(camera.shot, 100);
    shots.set(uri, camera.shot);
    // The size that the picker gives may be the sensor's, before the picture is turned upright.
    const { width: height, height: width } = camera.shot;
    return { canceled: false, assets: [{ uri, width, height }] };
  }

  function shared(object) {
    camera.unreleased++;
    return Object.assign(object, { release: () => camera.unreleased-- });
  }

  function manipulate(source, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    const { width, height } = shots.get(source) ?? source;
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    let size = { width: Math.round(width * scale), height: Math.round(height * scale) };
    async function saveAsync({ compress }) {
      camera.saved = size;
      return {
        uri: cacheFile(size, Math.round(size.width * size.height * camera.detail * compress)),
      };
    }
    const context = shared({
      resize(to) {
        size = to;
        return context;
      },
      renderAsync: async () => shared({ ...size, saveAsync }),
    });
    return context;
  }

  return Object.assign(camera, {
    manipulator: { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } },
    picker: {
      requestCameraPermissionsAsync: async () => ({ granted: camera.allowed }),
      async launchCameraAsync() {
        if (!camera.allowed) throw new Error('User rejected permissions');
        return shoot();
      },
      async getPendingResultAsync() {
        const result = pending;
        pending = null;
        return result;
      },
    },
    /** Android's camera is another app, which outlives this one. On iOS both die together. */
    shootWhileAppIsKilled() {
      if (os === 'android') pending = shoot();
    },
  });
}
