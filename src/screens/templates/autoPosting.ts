// Posting that nobody asked for. Its failure stays on the screen until a later try succeeds.
import { create } from 'zustand';
import { postDueTemplates } from '../../services/templates';
import { errorText } from '../../services/texts';

export const usePostingFailure = create<string | null>(() => null);

export function postOrShowFailure(): void {
  postDueTemplates().then(
    () => usePostingFailure.setState(null, true),
    (error: unknown) => usePostingFailure.setState(errorText(error), true),
  );
}
