import type { LoosePolygon } from '@debris/core/places/boundary-shapes';
import { z } from 'zod';
import { UnreadableFile } from '../import-file';
import { getProjectionByName, type ToDegrees } from './projection';

/** One feature of a map file. Every format is read into GeoJSON, and from there into these. */
export interface Shape {
  properties: Record<string, unknown>;
  polygons: LoosePolygon[];
  /** A hole may be listed under any of `polygons`, not only the one that contains it. */
  hasUnassignedHoles?: boolean;
  lines: number;
  points: number;
}

const MAX_DEPTH = 10;

const nodeSchema = z.object({
  type: z.string(),
  crs: z
    .object({ properties: z.object({ name: z.string(), code: z.coerce.string() }).partial() })
    .nullish(),
  properties: z.record(z.string(), z.unknown()).catch({}),
  features: z.array(z.unknown()).optional(),
  geometries: z.array(z.unknown()).optional(),
  geometry: z.unknown().optional(),
  coordinates: z.unknown().optional(),
});

function toNode(value: unknown) {
  const node = nodeSchema.safeParse(value);
  if (node.success) return node.data;
  const isEsri = z.object({ spatialReference: z.object({}) }).safeParse(value).success;
  throw new UnreadableFile(
    `This is ${isEsri ? 'Esri JSON' : 'JSON'}, but not GeoJSON. Export it as GeoJSON, KML or a zipped shapefile.`,
  );
}

// Checked in place: a schema would copy each of a million corners.
const isCorner = (corner: unknown) =>
  Array.isArray(corner) && Number.isFinite(corner[0]) && Number.isFinite(corner[1]);
const isRing = (ring: unknown) => Array.isArray(ring) && ring.every(isCorner);
const isPolygon = (rings: unknown): rings is LoosePolygon =>
  Array.isArray(rings) && rings.every(isRing);

function closed(ring: number[][]): number[][] {
  return String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ...ring.slice(0, 1)];
}

/** `projection` applies wherever the GeoJSON itself declares none. */
export function readGeoJsonShapes(root: unknown, projection: ToDegrees | null = null): Shape[] {
  const shapes: Shape[] = [];

  function visit(value: unknown, owner: Shape | null, inherited: ToDegrees | null, depth: number) {
    if (value === null || value === undefined) return;
    if (depth > MAX_DEPTH) {
      throw new UnreadableFile(`This file nests shapes more than ${MAX_DEPTH} deep.`);
    }
    const node = toNode(value);
    const crs = node.crs?.properties.name ?? node.crs?.properties.code;
    const toDegrees = crs ? getProjectionByName(crs) : inherited;
    if (node.features) {
      for (const feature of node.features) visit(feature, null, toDegrees, depth + 1);
      return;
    }
    const shape = owner ?? { properties: node.properties, polygons: [], lines: 0, points: 0 };
    if (!owner) shapes.push(shape);
    for (const part of node.geometries ?? [node.geometry]) visit(part, shape, toDegrees, depth + 1);
    if (node.type.endsWith('Point')) shape.points++;
    if (node.type.endsWith('LineString')) shape.lines++;
    if (!node.type.endsWith('Polygon')) return;
    const polygons = node.type === 'Polygon' ? [node.coordinates] : node.coordinates;
    if (!Array.isArray(polygons) || !polygons.every(isPolygon)) {
      throw new UnreadableFile(
        `Feature ${shapes.length} is a ${node.type} whose coordinates are not rings of number pairs. Export the file again.`,
      );
    }
    for (const rings of polygons) {
      shape.polygons.push(rings.map((ring) => closed(toDegrees ? toDegrees(ring) : ring)));
    }
  }

  for (const value of Array.isArray(root) ? root : [root]) visit(value, null, projection, 0);
  return shapes;
}
