export const PICTURE = { width: 640, height: 480 } as const;

export type Subject =
  'emptyTruck' | 'loadedTruck' | 'tree' | 'stump' | 'appliances' | 'curb' | 'receipt';

export interface Scene {
  subject: Subject;
  /** Printed along the bottom, so that pictures can be told apart. */
  caption: string;
  /** Chooses a truck's paint and the lie of its load. */
  variant: number;
}

/** The part of a 2D canvas that a browser and Node both have. */
type Pen = Pick<
  CanvasRenderingContext2D,
  'beginPath' | 'lineTo' | 'arc' | 'fillRect' | 'fillText' | 'font'
> & { fill(): void; fillStyle: unknown };

const PAINTS = ['#B3382C', '#1F5FA8', '#E0A526', '#2F7D5B', '#E8EAED', '#D9692B'];
const LEAVES = ['#4C7A3D', '#6B4F32', '#5E8C47', '#3D6433'];
const BARK = '#6B4F32';
const TYRE = '#20252B';

function brushesOf(pen: Pen) {
  const filled = (colour: string, trace: () => void) => {
    pen.fillStyle = colour;
    pen.beginPath();
    trace();
    pen.fill();
  };
  return {
    box(colour: string, x: number, y: number, width: number, height: number) {
      pen.fillStyle = colour;
      pen.fillRect(x, y, width, height);
    },
    disc: (colour: string, x: number, y: number, radius: number) =>
      filled(colour, () => pen.arc(x, y, radius, 0, 2 * Math.PI)),
    shape: (colour: string, ...corners: [number, number][]) =>
      filled(colour, () => corners.forEach(([x, y]) => pen.lineTo(x, y))),
    write(colour: string, text: string, x: number, y: number) {
      pen.fillStyle = colour;
      pen.font = 'bold 22px Arial, "Liberation Sans", "DejaVu Sans", sans-serif';
      pen.fillText(text, x, y);
    },
  };
}
type Brushes = ReturnType<typeof brushesOf>;

const cycle = (colours: string[], index: number) => colours[index % colours.length] ?? BARK;

function truck({ box, disc, shape }: Brushes, variant: number) {
  const paint = cycle(PAINTS, variant);
  box(TYRE, 70, 325, 500, 22);
  box('#56626F', 50, 185, 365, 138);
  box('#3F4954', 44, 178, 377, 14);
  for (let x = 62; x < 410; x += 56) box('#485360', x, 192, 9, 131);
  shape(paint, [428, 200], [510, 200], [538, 262], [592, 274], [596, 340], [428, 340]);
  shape('#CFE6F5', [446, 214], [501, 214], [521, 260], [446, 260]);
  box('#C9CED4', 580, 326, 26, 18);
  for (const x of [125, 210, 525]) {
    disc(TYRE, x, 355, 39);
    disc('#C9CED4', x, 355, 17);
  }
}

const SUBJECTS: Record<Subject, (brushes: Brushes, variant: number) => void> = {
  curb() {},
  emptyTruck: truck,
  loadedTruck(brushes, variant) {
    for (let heap = 0; heap < 10; heap++) {
      const rise = ((heap + variant) * 37) % 26;
      brushes.disc(cycle(LEAVES, heap + variant), 88 + heap * 32, 188 - rise, 34);
    }
    truck(brushes, variant);
  },
  tree({ disc, shape }, variant) {
    shape(BARK, [200, 325], [258, 325], [410, 130], [382, 112]);
    for (let bough = 0; bough < 7; bough++) {
      const turn = bough + variant;
      disc(cycle(LEAVES, bough * 2), 410 + 62 * Math.cos(turn), 115 + 44 * Math.sin(turn), 52);
    }
  },
  stump({ box, shape }) {
    shape(BARK, [176, 328], [200, 308], [204, 268], [262, 268], [266, 308], [292, 328]);
    box('#D9B98A', 204, 260, 58, 10);
  },
  appliances({ box, disc }) {
    box('#F4F5F6', 190, 130, 105, 198);
    box('#9AA3AD', 190, 192, 105, 4);
    box('#9AA3AD', 202, 208, 6, 44);
    box('#E6E8EA', 320, 218, 108, 110);
    disc('#56626F', 374, 280, 32);
  },
  receipt({ box, write }) {
    box('#56626F', 0, 0, PICTURE.width, PICTURE.height);
    box('#FBFAF5', 190, 30, 260, 390);
    write(TYRE, 'SCALE RECEIPT', 222, 80);
    for (let line = 0; line < 7; line++)
      box('#9AA3AD', 222, 120 + line * 38, 196 - (line % 3) * 44, 9);
  },
};

/** Draws what a field photo would show, since there is no camera to point at anything. */
export function drawPicture(pen: Pen, { subject, caption, variant }: Scene): void {
  const brushes = brushesOf(pen);
  const { box, disc, write } = brushes;
  box('#BFDDF2', 0, 0, PICTURE.width, 300);
  for (let x = 0; x < 700; x += 58) disc('#8FB58A', x, 292, 36 + ((x + variant * 13) % 25));
  box('#7FA55F', 0, 290, PICTURE.width, 50);
  box('#C9CED4', 0, 338, PICTURE.width, 10);
  box('#7C838B', 0, 348, PICTURE.width, 132);
  SUBJECTS[subject](brushes, variant);
  box('#0B1B2E', 0, 436, PICTURE.width, 44);
  write('#FFFFFF', caption, 16, 466);
}
