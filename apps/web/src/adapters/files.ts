import { FileTooLargeError, type FilePort } from '@debris/client/ports/files';
import { MINUTE } from '@debris/core/time';
import { chooseFile } from './choose-file';

function saveAs(href: string, download: string) {
  Object.assign(document.createElement('a'), { href, download }).click();
}

export const browserFiles: FilePort = {
  async pick(maxBytes) {
    const file = await chooseFile();
    if (!file) return null;
    if (file.size > maxBytes) throw new FileTooLargeError(maxBytes);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
  async share({ name, bytes }, type) {
    const url = URL.createObjectURL(new Blob([bytes], { type }));
    saveAs(url, name);
    setTimeout(() => URL.revokeObjectURL(url), MINUTE);
  },
  async download({ url, name }) {
    saveAs(url, name);
  },
};
