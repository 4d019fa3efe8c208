import {
  GetObjectCommand,
  HeadBucketCommand,
  HeadObjectCommand,
  PutObjectCommand,
  S3Client,
  type S3ServiceException,
} from '@aws-sdk/client-s3';
import type { PhotoStore } from './photo-store';

export interface S3Settings {
  bucket: string;
  /** Left out for Amazon's own service. */
  endpoint?: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const nullOn = (status: number) => (error: Partial<S3ServiceException>) => {
  if (error.$metadata?.httpStatusCode !== status) throw error;
  return null;
};

/** Fails unless the bucket exists and the key may use it. */
export async function openS3Store(settings: S3Settings): Promise<PhotoStore> {
  const { bucket: Bucket, endpoint, region, ...credentials } = settings;
  const s3 = new S3Client({
    endpoint,
    region,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // Several compatible stores reject the checksums that the SDK otherwise adds.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5000, socketTimeout: 30_000 },
  });
  await s3.send(new HeadBucketCommand({ Bucket }));

  const has = async (Key: string) =>
    (await s3.send(new HeadObjectCommand({ Bucket, Key })).catch(nullOn(404))) !== null;

  return {
    has,
    async put(Key, Body) {
      // Some stores ignore If-None-Match, so look first; where it works, it also settles a race.
      if (await has(Key)) return false;
      const photo = { Bucket, Key, Body, ContentType: 'image/jpeg', IfNoneMatch: '*' };
      return (await s3.send(new PutObjectCommand(photo)).catch(nullOn(412))) !== null;
    },
    async get(Key) {
      const found = await s3.send(new GetObjectCommand({ Bucket, Key })).catch(nullOn(404));
      return found?.Body ? Buffer.from(await found.Body.transformToByteArray()) : null;
    },
  };
}
