import { NO_SIDES, type Measurements, type TypedShape } from './measurements';

interface Usual extends Pick<TypedShape, 'form' | 'effect'> {
  hint: string;
  /** It is as long and as wide as the bed. */
  spansBed?: true;
}

const USUAL_SHAPES = {
  Sideboards: { form: 'box', effect: 'add', hint: 'Adds a box on top', spansBed: true },
  'Dog box': { form: 'box', effect: 'subtract', hint: 'Subtracts the hoist’s housing' },
  'Wheel well': { form: 'box', effect: 'subtract', hint: 'Subtracts one well' },
  'Sloped end': { form: 'wedge', effect: 'subtract', hint: 'Subtracts a wedge' },
  'Round bottom': { form: 'halfCylinder', effect: 'add', hint: 'Adds a trough', spansBed: true },
  Other: { form: 'box', effect: 'add', hint: 'Any form, added or subtracted' },
} satisfies Record<string, Usual>;
type ShapeName = keyof typeof USUAL_SHAPES;

export const SHAPE_OPTIONS = (Object.keys(USUAL_SHAPES) as ShapeName[]).map((name) => ({
  value: name,
  label: name,
  hint: USUAL_SHAPES[name].hint,
}));

export function startShape(name: ShapeName, { length, width }: Measurements['bed']): TypedShape {
  const { form, effect, spansBed }: Usual = USUAL_SHAPES[name];
  return { name, form, effect, ...NO_SIDES, ...(spansBed && { length, width }) };
}
