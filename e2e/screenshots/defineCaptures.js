import { createI18n } from '../../src/i18n';
import { expect, test } from '../support/fixtures';

const VARIANTS = {
  light: { language: 'en', insets: { top: 47, bottom: 34 }, options: {} },
  dark: {
    language: 'en',
    insets: { top: 47, bottom: 34 },
    options: { colorScheme: 'dark' },
  },
  spanish: {
    language: 'es',
    insets: { top: 24, bottom: 0 },
    options: { locale: 'es-ES', viewport: { width: 360, height: 640 } },
  },
};

/**
 * Runs `walkThrough({ phone, t, capture })` in each variant. `t` gives the variant's text, and
 * `capture(name)` writes `artifacts/screenshots/<variant>/<name>.png` once loading has ended.
 */
export function defineCaptures(title, walkThrough) {
  for (const [variant, { language, insets, options }] of Object.entries(
    VARIANTS,
  )) {
    test.describe(variant, () => {
      test.use(options);

      test(title, async ({ phone, page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

        async function capture(name, { isLoading = false } = {}) {
          await expect(page.getByRole('progressbar')).toHaveCount(
            isLoading ? 1 : 0,
          );
          await page.evaluate(() => document.fonts.ready);
          await waitUntilStable(
            page,
            `artifacts/screenshots/${variant}/${name}.png`,
          );
        }

        await walkThrough({
          phone,
          t: createI18n().getFixedT(language),
          capture,
        });
      });
    });
  }
}

/** Takes screenshots into `path` until two in a row are equal. */
async function waitUntilStable(page, path) {
  let previousImage = Buffer.alloc(0);
  await expect
    .poll(
      async () => {
        const image = await page.screenshot({ path, animations: 'disabled' });
        const isStable = image.equals(previousImage);
        previousImage = image;
        return isStable;
      },
      { intervals: [100] },
    )
    .toBe(true);
}

/** Returns a pattern for an accessible name that starts with `text`. */
export function matchPrefix(text) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}
