import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { PHONE } from './browser';
import { findLayoutFaults } from './layoutFaults';
import { sideBySide } from './sideBySide';

const SMALL = { width: 320, height: 640 };

/** The last one is the look that the test goes on in. */
const LOOKS = [
  { viewport: { width: 768, height: 844 }, colorScheme: 'light' },
  { viewport: SMALL, colorScheme: 'dark', textSize: '200%' },
  { viewport: SMALL, colorScheme: 'light' },
  { viewport: PHONE.viewport, colorScheme: 'dark', axe: true },
  { viewport: PHONE.viewport, colorScheme: 'light', axe: true },
] as const;

const settle = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 4; frame += 1)
      await new Promise(requestAnimationFrame);
  });

async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

/**
 * Checks the screen on show at three widths, in both themes and with large text.
 * With `SCREENSHOTS` set to a folder, it also saves them there as one picture.
 */
export async function reviewScreen(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  const pictures: Buffer[] = [];

  for (const { viewport, colorScheme, textSize = '100%', axe } of LOOKS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      size => (document.documentElement.style.fontSize = size),
      textSize,
    );
    await settle(page);

    const look = `${name} at ${viewport.width} px, ${colorScheme}, ${textSize} text`;
    expect.soft(await page.evaluate(findLayoutFaults), look).toEqual([]);
    if (axe) expect.soft(await seriousViolations(page), look).toEqual([]);
    if (folder) pictures.unshift(await page.screenshot());
  }

  if (!folder) return;
  await mkdir(folder, { recursive: true });
  await (
    await sideBySide(pictures, '#888')
  ).toFile(join(folder, `${name}.png`));
}
