// The one link that the app answers. Any other, however malformed, just opens the app.
export const ADD_LINK = 'tallyhouse://add';

/** Parameters are ignored: any app can send a link, so none may fill the form. */
export function isAddLink(url: string): boolean {
  return url.replace(/\/?([?#].*)?$/, '').toLowerCase() === ADD_LINK;
}
