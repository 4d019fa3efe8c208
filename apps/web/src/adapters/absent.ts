import { LinkError, type PrinterPort } from '@debris/client/ports/printer';
import { TagError, type TagPort } from '@debris/client/ports/tags';

const noBluetooth = () => Promise.reject(new LinkError('noBluetooth'));

export const noPrinter: PrinterPort = { discover: noBluetooth, connect: noBluetooth };

export const noTags: TagPort = {
  state: async () => 'absent',
  showsSheet: false,
  withTag: () => Promise.reject(new TagError('unsupported')),
  openSettings: null,
};
