// Writes each screen to screenshots/<variant>/, for each state that VARIANT selects.
import path from 'node:path';

import { COLOR_SCHEMES, setColorScheme } from './support/appPage';
import { testEachScreen } from './support/fixtures';
import { resetVariant, selectVariants } from './support/variants';

const variants = selectVariants(process.env.VARIANT ?? 'all');

testEachScreen(async (page, screen) => {
  for (const [variantName, showVariant] of variants) {
    await showVariant(page, async () => {
      for (const colorScheme of COLOR_SCHEMES) {
        await setColorScheme(page, colorScheme);
        await page.screenshot({
          path: path.join('screenshots', variantName, `${screen.name}.${colorScheme}.png`),
          animations: 'disabled',
        });
      }
    });
    await resetVariant(page);
  }
});
