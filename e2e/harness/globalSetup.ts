import { chromiumPath } from './chromium';
import { ensureWebBuild } from './webBuild';

export default function setUp() {
  if (chromiumPath) {
    ensureWebBuild();
  }
}
