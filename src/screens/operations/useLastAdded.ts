// Notices a new operation, wherever it was added from, so that the list can bring it into view.
import { useEffect, useState } from 'react';
import { useFilter } from '../../hooks/useFilter';
import { stampAfter } from '../../ledger/command';
import { createdBetween } from '../../ledger/dayGroups';
import { device, store } from '../../services/store';

/** Its id, until the filter changes. */
export function useLastAdded(): string | undefined {
  const [id, setId] = useState<string>();
  useEffect(() => useFilter.subscribe(() => setId(undefined)), []);
  useEffect(() => {
    let since = stampAfter(undefined, device);
    return store.state.subscribe(({ ledger }, before) => {
      const now = stampAfter(undefined, device);
      const added = createdBetween(before.ledger.operations, ledger.operations, since, now);
      if (!added) return;
      since = now;
      setId(added.id);
    });
  }, []);
  return id;
}
