// Writes each screen to screenshots/. With VARIANT set, for example to `loading`, it writes that
// state of each screen to screenshots/<variant>/.
import path from 'node:path';

import { COLOR_SCHEMES, setColorScheme } from './support/appPage';
import { testEachScreen } from './support/fixtures';
import { getVariant } from './support/variants';

const variantName = process.env.VARIANT ?? '';
const variant = variantName ? getVariant(variantName) : undefined;

testEachScreen(async (page, screen) => {
  async function captureScreen() {
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      await page.screenshot({
        path: path.join('screenshots', variantName, `${screen.name}.${colorScheme}.png`),
        animations: 'disabled',
      });
    }
  }

  await (variant ? variant(page, captureScreen) : captureScreen());
});
