// Which operations are ticked. Changing the filter unticks them, so a bulk change never reaches one out of sight.
import { useCallback, useEffect, useState } from 'react';
import { useFilter } from '../../hooks/useFilter';

export interface Selection {
  /** Undefined unless the list is selecting. */
  readonly ids: ReadonlySet<string> | undefined;
  readonly select: (ids: readonly string[]) => void;
  readonly toggle: (id: string) => void;
  readonly stop: () => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  useEffect(() => useFilter.subscribe(() => setIds((ticked) => ticked && new Set())), []);
  const toggle = useCallback(
    (id: string) =>
      setIds((ticked) => {
        const next = new Set(ticked);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    [],
  );
  return { ids, toggle, select: (chosen) => setIds(new Set(chosen)), stop: () => setIds(undefined) };
}
