import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { vi } from 'vitest';

/** A real S3-compatible store on loopback, from the `weed` on PATH, with one bucket. */
export async function startSeaweed(folder: string) {
  const credentials = { accessKeyId: 'test', secretAccessKey: 'test-secret' };
  const s3Port = await getPort();
  const flags = [
    `-dir=${folder}`,
    '-ip=127.0.0.1',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=8',
  ];
  flags.push('-volume.max=50', '-volume.minFreeSpace=0', '-s3', '-s3.port.iceberg=0');
  for (const part of ['master', 'volume', 'filer', 's3']) {
    flags.push(
      `-${part}.port=${part === 's3' ? s3Port : await getPort()}`,
      `-${part}.port.grpc=${await getPort()}`,
    );
  }
  const { accessKeyId: AWS_ACCESS_KEY_ID, secretAccessKey: AWS_SECRET_ACCESS_KEY } = credentials;
  const weed = spawn('weed', ['server', ...flags], {
    cwd: folder,
    stdio: 'ignore',
    env: { ...process.env, AWS_ACCESS_KEY_ID, AWS_SECRET_ACCESS_KEY },
  });
  await once(weed, 'spawn');
  const stop = () => weed.kill('SIGKILL') && once(weed, 'close');

  const address = { endpoint: `http://127.0.0.1:${s3Port}`, region: 'us-east-1' };
  const s3 = new S3Client({ ...address, credentials, forcePathStyle: true });
  const writable = async () => {
    await s3.send(new CreateBucketCommand({ Bucket: 'photos' })).catch(() => null);
    await s3.send(new PutObjectCommand({ Bucket: 'photos', Key: 'ready', Body: 'ready' }));
  };
  await vi.waitFor(writable, { timeout: 100_000, interval: 500 }).catch(async (error) => {
    await stop();
    throw error;
  });
  return { settings: { ...address, ...credentials, bucket: 'photos' }, stop };
}
