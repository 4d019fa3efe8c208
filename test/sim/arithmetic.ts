// The oracle's own sums, from the field's rules. It imports none of the product's, so that one
// mistake cannot appear on both sides. Quantities are in hundredths.

export interface Body {
  /** Length, width and height in tenths of a foot. */
  sides: [number, number, number];
  deductionCy: number;
  handLoaded: boolean;
  noTailgate: boolean;
}

const nearest = (top: number, bottom: number) => Math.floor((2 * top + bottom) / (2 * bottom));

export function cubicYards(body: Body, percentFull: number): number {
  const [length, width, height] = body.sides;
  const capacity = nearest(length * width * height - body.deductionCy * 27_000, 27_000);
  const share = percentFull * (body.handLoaded ? 50 : 100) * (body.noTailgate ? 85 : 100);
  return nearest(capacity * share, 100_000) * 10;
}

export const tons = (grossLb: number, tareLb: number): number => nearest(grossLb - tareLb, 20);

export function stumpYards(diameterIn: number): number {
  const cylinder = (across: number, deep: number) => across * across * 0.7854 * deep;
  return Math.round((cylinder(diameterIn, 24) + cylinder(3.6 * diameterIn, 31)) / 4665.6) * 10;
}
