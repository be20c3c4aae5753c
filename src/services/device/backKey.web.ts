const listeners = new Set<() => void>();

document.addEventListener('keydown', ({ key }) => {
  if (key === 'Escape') [...listeners].pop()?.();
});

export function onBackKey(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
