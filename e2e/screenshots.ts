// Photographs every scene, or those whose name holds one of the arguments, into screenshots/.
import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { loadScenes, openScene } from './harness/scene';
import { startSite } from './harness/site';

const FOLDER = resolve(import.meta.dirname, '../screenshots');
const PHONES = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 390, height: 844, textScale: 2 },
];
const TALLEST = 1700;

/** How much of the page is below the fold. */
const hiddenHeight = page =>
  page
    .locator('[role=main]:visible div')
    .evaluateAll(parts =>
      Math.max(
        0,
        ...parts
          .filter(part => getComputedStyle(part).overflowY === 'auto')
          .map(part => part.scrollHeight - part.clientHeight),
      ),
    );

async function photograph(site, scene, phone) {
  const page = await openScene(site, scene, phone);
  await page.waitForTimeout(400);
  const pictures = [await page.screenshot()];
  const hidden = await hiddenHeight(page);
  if (hidden > 0 && (await page.getByRole('dialog').count()) === 0) {
    await page.setViewportSize({
      width: page.viewportSize().width,
      height: Math.min(phone.height + hidden, TALLEST),
    });
    await page.waitForTimeout(400);
    pictures.push(await page.screenshot());
  }
  await page.context().close();
  return pictures;
}

async function saveSideBySide(site, name, pictures) {
  const sheet = await site.newPhone({ viewport: { width: 100, height: 100 } });
  const images = pictures.map(
    picture => `<img src="data:image/png;base64,${picture.toString('base64')}">`,
  );
  await sheet.setContent(
    `<body style="display:flex;align-items:start;gap:16px;width:max-content;margin:0;background:#444">${images.join('')}`,
  );
  await sheet.screenshot({ path: `${FOLDER}/${name}.png`, fullPage: true });
  await sheet.context().close();
}

const filters = process.argv.slice(2);
const scenes = (await loadScenes()).filter(
  ({ name }) => filters.length === 0 || filters.some(filter => name.includes(filter)),
);
mkdirSync(FOLDER, { recursive: true });
const site = await startSite();
for (const scene of scenes) {
  try {
    const pictures = await Promise.all(PHONES.map(phone => photograph(site, scene, phone)));
    await saveSideBySide(site, scene.name, pictures.flat());
    console.log(`screenshots/${scene.name}.png`);
  } catch (error) {
    console.error(`${scene.name}: ${error.message}`);
    process.exitCode = 1;
  }
}
await site.close();
