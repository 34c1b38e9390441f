import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap(folder =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name => join(folder, name)),
  );

export const chromiumPath = [process.env.CHROMIUM_PATH, ...onPath].find(
  path => path && existsSync(path),
);

export const launchChromium = () => chromium.launch({ executablePath: chromiumPath });
