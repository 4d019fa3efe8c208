import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { Agent, setGlobalDispatcher } from 'undici';

let made: ReturnType<typeof generate> | undefined;

/** Writes a certificate for 127.0.0.1 into `folder`, and has this process's `fetch` trust it. */
export async function writeCertificate(folder: string) {
  made ??= generate([{ name: 'commonName', value: 'Test server' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const { cert, private: key } = await made;
  const settings = {
    TLS_CERT_FILE: join(folder, 'cert.pem'),
    TLS_KEY_FILE: join(folder, 'key.pem'),
  };
  await writeFile(settings.TLS_CERT_FILE, cert);
  await writeFile(settings.TLS_KEY_FILE, key);
  setGlobalDispatcher(new Agent({ connect: { ca: cert } }));
  return { cert, settings };
}
