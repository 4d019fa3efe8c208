import { z } from 'zod';
import { formatDecimal } from '../input/decimal';
import { requiredText } from '../input/fields';
import { LIMITS } from '../limits';
import { divideHalfUp } from '../rounding';
import { FOOT, formatLength, INCH } from './length';

export const CUBIC_INCHES_PER_CY = 46_656;

/** The share of its enclosing box that each form fills, in ten-thousandths. */
export const FORMS = {
  box: { label: 'Box', share: 10_000n, formula: '' },
  wedge: { label: 'Wedge', share: 5000n, formula: ' ÷ 2' },
  halfCylinder: { label: 'Half cylinder', share: 7854n, formula: ' × 0.7854' },
} as const;
export type Form = keyof typeof FORMS;

const side = (min: number, error: string) =>
  z
    .int(error)
    .min(min, error)
    .max(60 * FOOT, error);
const bedSideSchema = side(FOOT, '1–60 ft');
const shapeSideSchema = side(INCH, '1 in to 60 ft');

const shapeSchema = z.object({
  name: requiredText(LIMITS.reference),
  form: z.enum(Object.keys(FORMS) as Form[]),
  effect: z.enum(['add', 'subtract']),
  length: shapeSideSchema,
  width: shapeSideSchema,
  height: shapeSideSchema,
});
export type Shape = z.infer<typeof shapeSchema>;

/** In hundredths of a cubic yard. */
const deductionSchema = z.int('0–999 CY').min(0, '0–999 CY').max(99_900, '0–999 CY');

const measurements = z.object({
  style: z.enum(['feet', 'feetAndInches']),
  length: bedSideSchema,
  width: bedSideSchema,
  height: bedSideSchema,
  shapes: z.array(shapeSchema).max(LIMITS.shapes),
  deduction: deductionSchema,
});
export type Bed = z.infer<typeof measurements>;

export const bedSchema = measurements.refine((bed) => capacityOf(bed) > 0, {
  error: 'Capacity must be more than 0 CY',
  when: ({ issues }) => issues.length === 0,
});

/** The exact volumes below count this many to the cubic yard. */
const CY = BigInt(CUBIC_INCHES_PER_CY * INCH ** 3) * FORMS.box.share;

function shapesOf({ length, width, height, shapes }: Bed): Shape[] {
  return [{ name: 'Bed', form: 'box', effect: 'add', length, width, height }, ...shapes];
}

function volumeOf({ form, effect, length, width, height }: Shape): bigint {
  return BigInt(length * width * height) * FORMS[form].share * (effect === 'add' ? 1n : -1n);
}

function exactVolume(bed: Bed): bigint {
  const deducted = (BigInt(bed.deduction) * CY) / 100n;
  return shapesOf(bed).reduce((sum, shape) => sum + volumeOf(shape), -deducted);
}

/** In whole cubic yards, rounded once. */
export const capacityOf = (bed: Bed): number => divideHalfUp(exactVolume(bed), CY);

export interface ArithmeticLine {
  name: string;
  working: string;
  result: string;
}

/** The capacity's working, as the form, the truck's page and its certificate show it. */
export function buildArithmeticLines(bed: Bed): ArithmeticLine[] {
  const formatCy = (hundredths: number) => `${formatDecimal(hundredths, 2)} CY`;
  const formatVolume = (volume: bigint) => formatCy(divideHalfUp(volume * 100n, CY));
  const lines = shapesOf(bed).map((shape) => {
    const sides = [shape.length, shape.width, shape.height].map((n) => formatLength(n, bed.style));
    const working = sides.join(' × ') + FORMS[shape.form].formula;
    return { name: shape.name, working, result: formatVolume(volumeOf(shape)) };
  });
  if (bed.deduction > 0)
    lines.push({ name: 'Deduction', working: '', result: formatCy(-bed.deduction) });
  // 19.496 CY displays as 19.50 but rounds to 19, which would read as an arithmetic error.
  const displaysAsHalf = divideHalfUp(exactVolume(bed) * 100n, CY) === capacityOf(bed) * 100 + 50;
  const working = `${displaysAsHalf ? 'Just under ' : ''}${formatVolume(exactVolume(bed))}, rounded`;
  return [...lines, { name: 'Capacity', working, result: `${capacityOf(bed)} CY` }];
}
