import { z } from 'zod';

/** What the head can print at 203 dpi, which is less than the paper's width on 2 and 3 inches. */
export const PRINTABLE_DOTS = { 2: 384, 3: 576, 4: 832 } as const;
export const LABEL_WIDTHS = [2, 3, 4] as const;

export const MEDIA = {
  continuous: { label: 'Receipt roll', sensing: 'N' },
  gap: { label: 'Labels with gaps', sensing: 'Y' },
  mark: { label: 'Black marks', sensing: 'M' },
} as const;
export const ALL_MEDIA = Object.keys(MEDIA) as (keyof typeof MEDIA)[];

export const paperSchema = z.object({
  widthIn: z.literal(LABEL_WIDTHS),
  media: z.enum(ALL_MEDIA),
  upsideDown: z.boolean(),
});
export type Paper = z.infer<typeof paperSchema>;

/** The narrowest, because it is whole on every printer. */
export const DEFAULT_PAPER: Paper = { widthIn: 2, media: 'continuous', upsideDown: false };
