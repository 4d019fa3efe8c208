// The bytes of format 1, as docs/formats.md describes them. Printed paper outlives any release, so
// a change here needs a new format number.
import * as P from 'micro-packed';
import type { HauledWork } from '../tickets/work';

const uuid = P.apply(P.hex(16), {
  encode: (hex: string) => hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  decode: (id: string) => id.replaceAll('-', ''),
});
const instant = P.int(6, false, true);
const text = P.cstring;
const degrees = P.apply(P.I32BE, {
  encode: (millionths: number) => millionths / 1e6,
  decode: (value: number) => Math.round(value * 1e6),
});

const nullable = <T>(inner: P.CoderType<T>) =>
  P.wrap<T | null>({
    encodeStream(writer, value) {
      P.bool.encodeStream(writer, value !== null);
      if (value !== null) inner.encodeStream(writer, value);
    },
    decodeStream: (reader) => (P.bool.decodeStream(reader) ? inner.decodeStream(reader) : null),
  });

const truck = P.struct({
  truckId: uuid,
  certificationId: uuid,
  capacityCy: P.int(3),
  handLoaded: P.bool,
  noTailgate: P.bool,
  certifiedAt: instant,
  expiresAt: instant,
  truckNumber: text,
  plate: text,
  contractor: text,
  driverName: text,
});

const load = P.struct({
  work: P.map(P.U8, { load: 0, haulOut: 1 } satisfies Record<HauledWork, number>),
  debrisTypeId: uuid,
  siteId: uuid,
  monitorId: uuid,
  at: instant,
  point: nullable(P.struct({ lat: degrees, lng: degrees })),
  outOfBoundary: P.bool,
  address: text,
});

export const paperLayout = P.struct({
  project: P.I32BE,
  code: P.mappedTag(P.U8, {
    placard: [1, P.struct({ truck })],
    loadCopy: [2, P.struct({ truck, ticketId: uuid, load })],
    finalCopy: [
      3,
      P.struct({ truckId: uuid, ticketId: uuid, loadAt: nullable(instant), closeAt: instant }),
    ],
  }),
});

export const checkedLayout = P.struct({ checksum: P.I32BE, body: P.bytes(null) });
