// Follows the link that opened the app, and those that arrive while it runs.
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { reportingFailure } from '../components/overlay/ask';
import { openEditor, resumeDraft } from '../screens/editor/openEditor';
import { isAddLink } from '../services/links';

function follow(url: string | null): void {
  // The library keeps the last link for as long as the process lives, and would hand it to the next launch too.
  clearInitialURL();
  if (!url || !isAddLink(url)) return;
  // An unsaved draft opens instead, since an empty editor would overwrite it.
  void reportingFailure(() => resumeDraft().then(() => openEditor({ action: 'add' })));
}

export function useLinks(): void {
  useEffect(() => {
    follow(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => follow(url));
    return () => subscription.remove();
  }, []);
}
