// Finds Chromium: CHROMIUM_PATH, then the PATH, then Playwright's own copy.
const { existsSync } = require('node:fs');
const { chromium } = require('@playwright/test');
const which = require('which');

exports.findBrowser = () =>
  process.env.CHROMIUM_PATH ??
  [
    ...['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, { nothrow: true })),
    chromium.executablePath(),
  ].find((path) => path && existsSync(path));
