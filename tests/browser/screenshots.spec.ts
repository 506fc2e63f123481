import { COLOR_SCHEMES, setColorScheme, showScreen } from './support/appPage';
import { testEachScreen } from './support/fixtures';

testEachScreen(async (page, screen) => {
  await showScreen(page, screen);

  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    await page.screenshot({
      path: `screenshots/${screen.name}.${colorScheme}.png`,
      animations: 'disabled',
    });
  }
});
