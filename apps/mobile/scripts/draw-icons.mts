// Renders assets/icon.svg into the icons and launch marks of both native projects.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { launchChromium } from '../../../e2e/harness/chromium';

const inApp = (path: string) => resolve(import.meta.dirname, '..', path);
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/MonitorFiscal/Images.xcassets';
const svg = readFileSync(inApp('assets/icon.svg'), 'utf8');

const browser = await launchChromium();
async function render(path: string, size: number, css = '') {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>body{margin:0}svg{display:block}${css}</style>${svg}`);
  mkdirSync(dirname(inApp(path)), { recursive: true });
  await page.screenshot({ path: inApp(path), omitBackground: true });
}

// iOS rounds the corners itself, and refuses a transparent icon.
await render(`${IOS}/AppIcon.appiconset/icon.png`, 1024, '#ground{rx:0}');
await render(`${IOS}/LaunchMark.imageset/mark.png`, 384, '#ground{display:none}');
await render(`${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`, 192);
await browser.close();

// Launchers crop an adaptive icon to its middle 66 points.
writeFileSync(
  inApp(`${ANDROID}/drawable/icon_mark.xml`),
  `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.62" android:scaleY="0.62">
        <path android:fillColor="#FFFFFF" android:pathData="${/ d="([^"]+)"/.exec(svg)?.[1]}" />
    </group>
</vector>
`,
);
