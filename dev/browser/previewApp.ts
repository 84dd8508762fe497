import type { CDPSession, Locator, Page } from 'playwright-core';

import type { Point } from '../../src/survey/types';

const DRAG_STEP_COUNT = 12;
const FLING_GUARD_MS = 100;
/** Longer than any transition of the app, and than the draft's save delay. */
const SETTLE_MS = 500;

/** Drives the preview by touch, as a user would. */
export class PreviewApp {
  /** Uncaught exceptions and `console.error` messages of the page. */
  readonly errors: string[] = [];

  constructor(
    readonly page: Page,
    readonly session: CDPSession,
  ) {
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.errors.push(message.text());
    });
  }

  /** The topmost button, radio or switch with this accessible name. */
  getControl(name: string | RegExp): Locator {
    const options = { name, exact: true };
    return this.page
      .getByRole('button', options)
      .or(this.page.getByRole('radio', options))
      .or(this.page.getByRole('switch', options))
      .last();
  }

  getField(name: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name, exact: true }).last();
  }

  /** The first match that is visible and not on a covered screen. */
  getText(text: string | RegExp): Locator {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(exposedElements).filter({ visible: true }).first();
  }

  tap(name: string | RegExp): Promise<void> {
    return this.getControl(name).tap();
  }

  waitForText(text: string | RegExp): Promise<void> {
    return this.getText(text).waitFor();
  }

  waitUntilSettled(): Promise<void> {
    return this.page.waitForTimeout(SETTLE_MS);
  }

  async openSurvey(name: string): Promise<void> {
    await this.getText(name).tap();
    await this.page.getByTestId('map-scene').waitFor();
  }

  async openMenuItem(label: string): Promise<void> {
    await this.tap('Menu');
    await this.tap(label);
    await this.waitUntilSettled();
  }

  /** Reloads the page, which keeps only what is in the database. */
  async restart(): Promise<void> {
    await this.waitUntilSettled();
    await this.page.reload();
  }

  /** Makes the named `SurveyRepository` methods reject until the next call. */
  async failRepositoryMethods(methodNames: string[]): Promise<void> {
    await this.page.evaluate(`window.failingRepositoryMethods = ${JSON.stringify(methodNames)}`);
  }

  /** Sends one touch event. `fingers` lists every finger that is down, in a stable order. */
  async sendTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', fingers: Point[]): Promise<void> {
    // A finger that lifts while moving starts a fling, and Chromium drops the tap that ends one.
    if (type === 'touchEnd') await this.page.waitForTimeout(FLING_GUARD_MS);
    const touchPoints = fingers.map(({ x, y }, id) => ({ x, y, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Moves one finger through `points`. */
  async trace(points: readonly Point[]): Promise<void> {
    await this.sendTouch('touchStart', [points[0]]);
    for (const point of points.slice(1)) await this.sendTouch('touchMove', [point]);
    await this.sendTouch('touchEnd', []);
  }

  /** Moves each finger in a straight line from its start to its end. */
  async drag(...fingers: [start: Point, end: Point][]): Promise<void> {
    for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
      const fraction = step / DRAG_STEP_COUNT;
      const positions = fingers.map(([start, end]) => ({
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      }));
      await this.sendTouch(step === 0 ? 'touchStart' : 'touchMove', positions);
    }
    await this.sendTouch('touchEnd', []);
  }

  pinch({ x, y }: Point, startGap: number, endGap: number): Promise<void> {
    const getFinger = (sign: number): [Point, Point] => [
      { x: x + (sign * startGap) / 2, y },
      { x: x + (sign * endGap) / 2, y },
    ];
    return this.drag(getFinger(-1), getFinger(1));
  }

  /** Returns the page positions of the nodes of a map path, such as `map-stations` or `map-walls`. */
  async getPathPoints(testId: string): Promise<Point[]> {
    const path = this.page.getByTestId(testId);
    const { a, d, e, f } = await path.evaluate((element: SVGPathElement) =>
      DOMMatrix.fromMatrix(element.getScreenCTM() ?? undefined).toJSON(),
    );
    const commands = (await path.getAttribute('d'))?.match(/[MLC][-\d ]+/g) ?? [];
    return commands.map((command) => {
      const [x, y] = command.slice(1).split(' ').slice(-2).map(Number);
      return { x: a * x + e, y: d * y + f };
    });
  }

  close(): Promise<void> {
    return this.page.context().close();
  }
}
