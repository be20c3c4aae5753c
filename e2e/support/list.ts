// Reads the operations list.
import type { Page } from '@playwright/test';
import { expect, reach } from './app';

export const card = (page: Page, id: string) => reach(page, `operation-${id}`);

/** From top to bottom. The list recycles its views, so their order in the document says nothing. */
export function listedIds(page: Page) {
  return page
    .locator('[data-testid^="operation-"]:visible')
    .evaluateAll((cards) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((each) => each.dataset.testid!.replace('operation-', '')),
    );
}

export const expectListed = (page: Page, ids: string[]) => expect.poll(() => listedIds(page)).toEqual(ids);
