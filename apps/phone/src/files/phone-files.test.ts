import { expect, it, onTestFinished, vi } from 'vitest';
import { createFakeFileSystem } from '../../../../test/phone/fakes/file-system';
import { createPhoneFiles } from './phone-files';

const BYTES = Uint8Array.of(1, 2, 3);

function newPhone(picked) {
  const disk = createFakeFileSystem();
  onTestFinished(disk.remove);
  const { File, Paths } = disk.library;
  const shared = [];
  const parts = {
    fileSystem: disk.library,
    sharing: { shareAsync: async (uri) => void shared.push(new File(uri)) },
    picker: {
      async getDocumentAsync() {
        if (!picked) return { canceled: true, assets: null };
        const copy = new File(Paths.cache, 'copy');
        await copy.write(picked);
        // Some Android providers give no size.
        return { canceled: false, assets: [{ name: 'Lee County.geojson', uri: copy.uri }] };
      },
    },
  };
  return { disk, shared, parts, files: createPhoneFiles(parts) };
}

it('reads the chosen file under its own name, or nothing if the user cancels', async () => {
  expect(await newPhone(BYTES).files.pick(3)).toEqual({ name: 'Lee County.geojson', bytes: BYTES });
  expect(await newPhone(null).files.pick(3)).toBeNull();
});

it('refuses a file past the limit and removes its copy', async () => {
  const { files, disk } = newPhone(new Uint8Array(1_000_001));
  await expect(files.pick(1_000_000)).rejects.toThrow('larger than 1 MB');
  expect(disk.files(disk.library.Paths.cache)).toEqual({});
});

it('shares under a safe name, and clears what was shared only in a later run', async () => {
  const { files, shared, parts } = newPhone();
  await files.share({ name: '../A/B Hauling.csv', bytes: BYTES }, 'text/csv');
  await files.share({ name: '../A/B Hauling.csv', bytes: Uint8Array.of(9) }, 'text/csv');
  expect([shared[0].name, await shared[0].bytes()]).toEqual(['..-A-B Hauling.csv', BYTES]);
  await createPhoneFiles(parts).share({ name: 'next.csv', bytes: BYTES }, 'text/csv');
  expect(shared.map(({ exists }) => exists)).toEqual([false, false, true]);
});

it('streams a download to disk with progress, and shares only a whole one', async () => {
  const { files, disk, shared } = newPhone();
  const onProgress = vi.fn();
  const download = { url: 'https://server.test/export', name: 'tickets.zip', onProgress };
  await expect(files.download(download)).rejects.toThrow();
  disk.downloads.set(download.url, [BYTES, BYTES]);
  await files.download(download);
  expect(onProgress.mock.calls).toEqual([[3], [6]]);
  expect(shared.map(({ name, size }) => [name, size])).toEqual([['tickets.zip', 6]]);
});
