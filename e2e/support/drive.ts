// Browser profiles as phones: they run the export that has a client id, and the stand-in answers for Google.
import type { Browser, BrowserContext, Page } from '@playwright/test';
import { GOOGLE, GoogleStandIn } from '../../src/services/drive/testing/standIn';
import { test as base, expect } from './app';

export const DRIVE_BUILD = 'dist/web-drive';

/** Answers every request of the profile and its pop-ups, and gives the list that collects their faults. */
async function connect(context: BrowserContext, google: GoogleStandIn) {
  const faults: string[] = [];
  context.on('weberror', (fault) => faults.push(fault.error().message));
  await context.route('**', async (route) => {
    const { href, hostname, pathname } = new URL(route.request().url());
    if (hostname === '127.0.0.1') return route.fulfill({ path: DRIVE_BUILD + pathname.replace(/^\/$/, '/index.html') });
    if (!GOOGLE.test(href)) return faults.push(href) && route.abort();
    const response = await route
      .fetch({ url: google.addressFor(href), maxRedirects: 0, timeout: 0 })
      .catch(() => undefined);
    if (response?.status() !== 302) return response ? route.fulfill({ response }) : route.abort();
    // Playwright does not route the request that follows a redirect.
    const body = `<script>location.replace(${JSON.stringify(response.headers().location)})</script>`;
    return route.fulfill({ contentType: 'text/html', body });
  });
  return faults;
}

export async function airplaneMode(page: Page) {
  await page.context().setOffline(true);
  await page.context().route(GOOGLE, (route) => route.abort('internetdisconnected'));
}

async function runPhone(browser: Browser, google: GoogleStandIn, run: (page: Page) => Promise<void>) {
  const context = await browser.newContext();
  const faults = await connect(context, google);
  await run(await context.newPage());
  await context.close();
  expect(faults).toEqual([]);
}

/** The usual `page` still runs the plain export. */
export const test = base.extend<{ google: GoogleStandIn; phone: Page; secondPhone: Page }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  google: async ({}, run) => {
    const google = await new GoogleStandIn().start();
    await run(google);
    google.stop();
  },
  phone: ({ browser, google }, run) => runPhone(browser, google, run),
  secondPhone: ({ browser, google }, run) => runPhone(browser, google, run),
});
