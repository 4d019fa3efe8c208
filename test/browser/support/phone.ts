import type { Point } from '@debris/core/places/point';
import { expect, type Page } from '@playwright/test';
import type { Conditions } from '../../../dev/page/profile';
import type { SimulatedTag } from '../../../dev/stand-ins/nfc/simulated-tag';
import { readLabel } from '../../../dev/stand-ins/printer/printed-label';

const TAG_PATIENCE_MS = 15_000;

/** Opens the phone at `url` and gives the controls of its simulated hardware. */
export async function switchOn(page: Page, url: string) {
  const controls = () => page.evaluateHandle(() => window.phone);
  await page.goto(url);
  await controls();

  const printed = async () =>
    (await controls()).evaluate(({ printer }) => printer.printed().map(({ zpl }) => zpl));
  const showCodes = async (codes: string[]) =>
    (await controls()).evaluate((phone, shown) => phone.showCodes(shown), codes);
  const drawing = async () => (await controls()).evaluate((phone) => phone.visibleMap()?.drawing);
  const mapIsDrawn = () =>
    expect
      .poll(
        async () => (await controls()).evaluate((phone) => !!phone.visibleMap()),
        'a map is on screen',
      )
      .toBe(true);

  let labelsTaken = 0;
  page.on('load', () => (labelsTaken = 0));

  return {
    page,
    /** A handle on all the stand-ins, for the rarer faults. */
    controls,
    set: async (changes: Partial<Conditions>) =>
      (await controls()).evaluate(({ conditions }, now) => void conditions.setState(now), changes),

    /** Holds the tag to the phone until the app has read or written it. */
    async hold(tag: SimulatedTag): Promise<void> {
      const after = await (
        await controls()
      ).evaluate(
        ({ nfc }, [held, patience]) =>
          new Promise<SimulatedTag>((resolve, reject) => {
            setTimeout(() => reject(new Error('The app did not ask for a tag')), patience);
            nfc.tap(held).then(() => resolve(held));
          }),
        [tag, TAG_PATIENCE_MS] as const,
      );
      Object.assign(tag, after);
    },
    tearNextWrite: async () => (await controls()).evaluate(({ nfc }) => nfc.tearNextWrite()),

    /** The ZPL of each label since the page was loaded. */
    printed,
    /** Waits for the first label that this has not yet returned. */
    async nextLabel(): Promise<string> {
      await expect
        .poll(async () => (await printed()).length, 'a label is printed')
        .toBeGreaterThan(labelsTaken);
      return (await printed())[labelsTaken++];
    },
    /** Puts a label's summary code in front of the camera, which may be opened before or after. */
    show: (zpl: string) => showCodes(readLabel(zpl).codes.slice(-1)),
    showCodes,

    /** Time passes, and the app's timers that fall due fire. */
    advanceClock: async (ms: number) =>
      (await controls()).evaluate((phone, by) => phone.advanceClock(by), ms),
    /** The clock is set wrong. */
    skewClock: async (ms: number) =>
      (await controls()).evaluate((phone, by) => phone.skewClock(by), ms),

    /** What the map on screen has drawn. */
    async map() {
      await mapIsDrawn();
      return (await drawing())!;
    },
    async pressMap(point: Point): Promise<void> {
      await mapIsDrawn();
      const { x, y } = await (
        await controls()
      ).evaluate((phone, at) => phone.visibleMap()!.locate(at), point);
      await page.mouse.click(x, y);
    },
  };
}

export type Phone = Awaited<ReturnType<typeof switchOn>>;
