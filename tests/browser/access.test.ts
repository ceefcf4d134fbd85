import type { AxeResults } from 'axe-core';
import type { Page } from 'playwright-core';

import { until } from '../support/until';
import { BUILD_TIMEOUT_MS, buildApp, startApp } from './support/app';
import { tour } from './tour';

const TOUR_TIMEOUT_MS = 600_000;
const CONTROLS = 'input:not([type=file]), [role=button], [role=tab], [role=switch], [role=radio], [role=slider]';

beforeAll(buildApp, BUILD_TIMEOUT_MS);

async function axeFindings(page: Page) {
  if (!(await page.evaluate('"axe" in window'))) await page.addScriptTag({ path: require.resolve('axe-core') });
  const { violations } = await page.evaluate<AxeResults>(
    // A person's own films have no captions to offer.
    `axe.run({ resultTypes: ['violations'], preload: false, rules: { 'video-caption': { enabled: false } } })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

function controlFindings(page: Page) {
  return page.evaluate((selector) => {
    const findings = document.documentElement.scrollWidth > innerWidth ? ['the page scrolls sideways'] : [];
    for (const control of document.querySelectorAll(selector)) {
      if (control.closest('[aria-hidden=true]') || !control.checkVisibility()) continue;
      const label = control.getAttribute('aria-label') || control.textContent;
      const { width, height } = control.getBoundingClientRect();
      if (!label) findings.push(`no label: ${control.outerHTML.slice(0, 200)}`);
      if (Math.round(Math.min(width, height)) < 44) findings.push(`${label} is ${width} by ${height}`);
    }
    return findings;
  }, CONTROLS);
}

test.each([
  { colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { colorScheme: 'dark', viewport: { width: 820, height: 1180 } },
] as const)(
  'every screen passes axe, with labelled 44 pt controls, in $colorScheme at $viewport.width pt',
  async (options) => {
    const app = await startApp(options);
    const findings: Record<string, string[]> = {};
    try {
      await tour(app, async (screen) => {
        let found: string[] = [];
        const clean = async () => {
          found = [...(await axeFindings(app.page)), ...(await controlFindings(app.page))];
          return found.length === 0;
        };
        // A screen that is still fading in has the wrong contrast for a moment.
        await until(clean, 3000).catch(
          (error) => (findings[screen] = found.length > 0 ? found : [String(error.cause)]),
        );
      });
      expect(findings).toEqual({});
      expect(app.pageErrors).toEqual([]);
    } finally {
      await app.close();
    }
  },
  TOUR_TIMEOUT_MS,
);
