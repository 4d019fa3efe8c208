import { MAX_AREAS, type BoundaryPreview, type ImportChoices } from '@debris/core/imports/preview';
import { formatInteger } from '@debris/core/input/decimal';
import { LIMITS } from '@debris/core/limits';
import { countVertices, type Boundary } from '@debris/core/places/boundary';
import { shapeBoundary, type LoosePolygon } from '@debris/core/places/boundary-shapes';
import { UnreadableFile } from '../import-file';
import { listAreas } from './areas';
import { shapesIn } from './formats';
import { assertDegrees } from './projection';

function assertCorners(polygons: LoosePolygon[], limit: number) {
  const corners = countVertices(polygons);
  if (corners <= limit) return;
  throw new UnreadableFile(
    `This boundary has ${formatInteger(corners)} corners, and the limit is ${formatInteger(LIMITS.boundaryVertices)}. Choose fewer areas, or ask for a simplified file.`,
  );
}

function join(polygons: LoosePolygon[]): Boundary {
  // Neighbours lose their shared borders when joined, so more may go in than may come out.
  assertCorners(polygons, (polygons.length > 1 ? 3 : 1) * LIMITS.boundaryVertices);
  const boundary = shapeBoundary(polygons);
  if (!boundary) {
    throw new UnreadableFile('The shapes enclose no ground. An area needs at least three corners.');
  }
  assertCorners(boundary.coordinates, LIMITS.boundaryVertices);
  return boundary;
}

export function readBoundary(bytes: Uint8Array, choices: ImportChoices = {}): BoundaryPreview {
  const shapes = shapesIn(bytes);
  const areas = listAreas(shapes);
  const lines = shapes.reduce((sum, shape) => sum + shape.lines, 0);
  const points = shapes.reduce((sum, shape) => sum + shape.points, 0);
  if (areas.length === 0) {
    const found = [lines && 'lines', points && 'points'].filter(Boolean).join(' and ');
    throw new UnreadableFile(
      `This file holds ${found ? `only ${found}` : 'no shapes'}, and a boundary is an area. Ask for it as polygons.`,
    );
  }
  if (areas.length > MAX_AREAS) {
    throw new UnreadableFile(
      `This file has ${formatInteger(areas.length)} areas, and the limit is ${formatInteger(MAX_AREAS)}. Export only those that you need.`,
    );
  }
  assertDegrees(areas.flatMap(({ polygons }) => polygons));

  const takesAll = choices.areas === 'all' || areas.length === 1;
  const chosen = areas.filter((_, index) => takesAll || choices.areas?.[index] === '1');
  return {
    areas: areas.map(({ name, squareMiles }) => ({ name, squareMiles })),
    leftOut: lines + points,
    boundary: chosen.length > 0 ? join(chosen.flatMap(({ polygons }) => polygons)) : null,
  };
}
