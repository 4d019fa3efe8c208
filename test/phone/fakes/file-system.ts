import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** expo-file-system's API over a scratch folder. Like the library, it creates no parents unasked. */
export function createFakeFileSystem() {
  const root = fs.mkdtempSync(join(tmpdir(), 'debris phone '));
  const disk = { full: false, downloads: new Map() };

  class Entry {
    path;
    constructor(base, ...names) {
      this.path = join(fileURLToPath(base.uri ?? base), ...names);
    }
    get uri() {
      return pathToFileURL(this.path).href;
    }
    get name() {
      return basename(this.path);
    }
    get exists() {
      return fs.existsSync(this.path);
    }
    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
  }

  class File extends Entry {
    static async downloadFileAsync(url, file, { onProgress }) {
      const pieces = disk.downloads.get(url);
      if (!pieces) throw new Error('Unable to download a file: response has status 404');
      for (const piece of pieces) {
        fs.appendFileSync(file.path, piece);
        onProgress({ bytesWritten: file.size, totalBytes: -1 });
      }
      return file;
    }
    get size() {
      return fs.statSync(this.path).size;
    }
    create({ overwrite = false } = {}) {
      fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
    }
    async write(bytes) {
      fs.writeFileSync(this.path, disk.full ? bytes.slice(0, bytes.length / 2) : bytes);
      if (disk.full) throw new Error('No space left on device');
    }
    async bytes() {
      return new Uint8Array(fs.readFileSync(this.path));
    }
    async move(to, { overwrite = false } = {}) {
      if (to.exists && !overwrite) throw new Error('Destination already exists');
      fs.renameSync(this.path, to.path);
      this.path = to.path;
    }
  }

  class Directory extends Entry {
    get uri() {
      return `${pathToFileURL(this.path).href}/`;
    }
    create({ intermediates = false, idempotent = false } = {}) {
      if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
      else if (!idempotent) throw new Error('Directory already exists');
    }
    list() {
      return fs
        .readdirSync(this.path, { withFileTypes: true })
        .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
    }
  }

  const [document, cache] = ['Documents', 'Caches'].map((name) => {
    fs.mkdirSync(join(root, name));
    return new Directory(pathToFileURL(root).href, name);
  });

  return Object.assign(disk, {
    library: { File, Directory, Paths: { document, cache } },
    /** The content of every file beneath `folder`, by path. */
    files: (folder = document) =>
      Object.fromEntries(
        fs
          .readdirSync(folder.path, { recursive: true })
          .map((name) => join(folder.path, name))
          .filter((path) => fs.statSync(path).isFile())
          .map((path) => [path, fs.readFileSync(path, 'latin1')]),
      ),
    remove: () => fs.rmSync(root, { recursive: true }),
  });
}
