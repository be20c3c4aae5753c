// Posts due templates through the store's queue, for the app and the widget alike.
import { postDue } from '../ledger/templates/posting';
import { store } from './store';

/** With nothing due, it writes nothing and loads no pages. */
export async function postDueTemplates(): Promise<void> {
  await store.run(postDue);
}
