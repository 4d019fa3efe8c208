import { describe, expect, it, onTestFinished } from 'vitest';
import { createFakeCamera } from '../../../../test/phone/fakes/camera';
import { createFakeFileSystem } from '../../../../test/phone/fakes/file-system';
import { createPhonePhotos } from './phone-photos';

describe.each(['ios', 'android'])('photos on %s', (os) => {
  function newPhone(conditions = {}) {
    const disk = createFakeFileSystem();
    onTestFinished(disk.remove);
    const camera = Object.assign(createFakeCamera(os, disk.library), conditions);
    return { disk, camera, photos: createPhonePhotos({ ...camera, fileSystem: disk.library }) };
  }

  it.each([
    ['a plain scene', {}, { width: 1200, height: 1600 }],
    ['a pile of branches', { detail: 0.9 }, { width: 768, height: 1024 }],
    ['a small picture', { shot: { width: 640, height: 480 } }, { width: 640, height: 480 }],
  ])('keeps %s upright, within 1600 px and 400 KB', async (_, conditions, size) => {
    const { photos, camera } = newPhone(conditions);
    expect(await photos.take('a')).toBe(true);
    expect(camera.saved).toEqual(size);
    expect((await photos.read('a')).length).toBeLessThanOrEqual(400_000);
  });

  it('keeps one file, outside the cache that the system may clear, until it is deleted', async () => {
    const { photos, camera, disk } = newPhone({ detail: 0.9 });
    await photos.take('a');
    expect(await photos.uri('a')).toMatch(/\/Documents\/data\/photos\/a\.jpg$/);
    expect([disk.files(disk.library.Paths.cache), camera.unreleased]).toEqual([{}, 0]);
    await photos.delete('a');
    await photos.delete('a');
    expect([await photos.uri('a'), await photos.read('a'), disk.files()]).toEqual([null, null, {}]);
  });

  it('keeps nothing when the user cancels', async () => {
    const { photos, disk } = newPhone({ shot: null });
    expect([await photos.take('a'), disk.files()]).toEqual([false, {}]);
  });

  it('says how to allow the camera', async () => {
    await expect(newPhone({ allowed: false }).photos.take('a')).rejects.toThrow('Allow the camera');
  });

  it('offers no half-written photo when the disk fills', async () => {
    const { photos, disk } = newPhone();
    disk.full = true;
    await expect(photos.take('a')).rejects.toThrow('Free some space');
    expect(await photos.read('a')).toBeNull();
  });

  it('recovers, once, a photo that outlived the app', async () => {
    const { photos, camera } = newPhone();
    camera.shootWhileAppIsKilled();
    expect(await photos.recover('a')).toBe(os === 'android');
    expect((await photos.read('a')) !== null).toBe(os === 'android');
    expect(await photos.recover('b')).toBe(false);
  });

  it('stores a photo from the server, however often it is fetched', async () => {
    const { photos } = newPhone();
    await photos.save('a', Uint8Array.of(1, 2));
    await photos.save('a', Uint8Array.of(1, 2));
    expect(await photos.read('a')).toEqual(Uint8Array.of(1, 2));
  });
});
