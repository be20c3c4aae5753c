import { account, category, tablesWith } from '../src/ledger/testing/samples';
import { expect, inspect, openWith, reach, tap, test } from './support/app';

/** Replaces the browser's recogniser, so that no audio is recorded or sent. */
function fakeRecogniser() {
  window.SpeechRecognition = window.webkitSpeechRecognition = class extends EventTarget {
    start() {
      window.recognise = (name, fields) => this.dispatchEvent(Object.assign(new Event(name), fields));
    }
    stop() {
      window.recognise('end');
    }
    abort() {
      window.recognise('end');
    }
  };
}

async function finishWith(page, outcome) {
  await expect(page.getByLabel('Stop listening')).toBeVisible();
  await page.evaluate(({ transcript, error }) => {
    if (error) window.recognise('error', { error });
    else window.recognise('result', { resultIndex: 0, results: [Object.assign([{ transcript }], { isFinal: true })] });
    window.recognise('end');
  }, outcome);
}

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ page }) => {
  await page.addInitScript(fakeRecogniser);
  const categories = ['Food', 'Home', 'Health', 'Travel', 'Eating out'].map((name, at) =>
    category(name, { id: `c${at}` }),
  );
  await openWith(page, tablesWith({ accounts: [account('Cash', 'EUR', '100.00')], categories }));
  await tap(page, 'add-operation', 'microphone');
});

test('voice fills amount, category and note after one consent, and speaking again corrects it', async ({ page }) => {
  await inspect(page, 'voice-consent');
  expect(await page.evaluate(() => 'recognise' in window)).toBe(false);
  await tap(page, 'confirm');
  await inspect(page, 'voice-listening');
  await expect(reach(page, 'microphone')).toBeInViewport({ ratio: 0.99 });
  await reach(page, 'note').fill('Ann:');
  await finishWith(page, { transcript: '$20 launch' });
  await expect(page.getByText('This amount is in EUR.')).toBeInViewport({ ratio: 0.99 });
  await inspect(page, 'voice-other-currency');
  await tap(page, 'microphone');
  await finishWith(page, { transcript: 'twelve fifty eating out lunch' });
  await expect(reach(page, 'note')).toHaveValue('Ann: lunch');
  await expect(page.getByTestId(/^operation-/)).toHaveCount(0);
  await tap(page, 'save');
  await expect(page.getByTestId(/^operation-/)).toContainText(/Eating out.*12\.50/);
  await page.reload();
  await tap(page, 'add-operation', 'microphone');
  await expect(page.getByLabel('Stop listening')).toBeVisible();
});

test('silence and a denied microphone each get a message, and typing still works', async ({ page }) => {
  await tap(page, 'confirm');
  await page.getByLabel('Stop listening').tap();
  await expect(reach(page, 'error')).toHaveText("Didn't catch that.");
  await tap(page, 'microphone');
  await finishWith(page, { error: 'not-allowed' });
  await expect(reach(page, 'error')).toContainText('needs permission');
  await expect(reach(page, 'error')).toBeInViewport({ ratio: 0.99 });
  await inspect(page, 'voice-denied');
  await tap(page, 'key-4', 'save');
  await expect(page.getByTestId(/^operation-/)).toContainText('4.00');
});
