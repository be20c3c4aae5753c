// Long work behind a dialog that shows how far it is and can cancel it.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { themed } from '../../context/Palette';
import { breathe, Cancelled, type Pace } from '../../ledger/pace';
import { t } from '../../services/texts';
import { RADIUS } from '../../styles/tokens';
import { Button } from '../Button';
import { Dialog } from './Dialog';
import { closeAllOverlays, present, type Close, type Layer } from './stack';

const REDRAW_EVERY_MS = 80;

const appWork = new Set<AbortController>();

/** Cancelling makes the task's next `pace` call reject with `Cancelled`, and aborts `signal`. */
export async function withProgress<T>(
  title: string,
  task: (pace: Pace, signal: AbortSignal) => Promise<T>,
  layer: Layer = 'app',
): Promise<T> {
  const progress = createStore(() => 0);
  const cancellation = new AbortController();
  const cancel = (): void => cancellation.abort();
  let closeDialog: Close | undefined;
  void present((close) => {
    closeDialog = close;
    return (
      <Dialog
        title={title}
        onDismiss={() => undefined}
        footer={
          <Button label={t('common.cancel')} look="outlined" tone="text" onPress={cancel} testID="cancel-progress" />
        }
      >
        <ProgressBar label={title} progress={progress} />
      </Dialog>
    );
  }, layer);

  let drawnAt = -Infinity;
  const pace: Pace = async (done) => {
    if (performance.now() - drawnAt > REDRAW_EVERY_MS) {
      progress.setState((shown) => Math.max(shown, done), true);
      await breathe();
      drawnAt = performance.now();
    }
    if (cancellation.signal.aborted) throw new Cancelled();
  };
  if (layer === 'app') appWork.add(cancellation);
  try {
    await pace(0);
    return await task(pace, cancellation.signal);
  } finally {
    appWork.delete(cancellation);
    closeDialog?.();
  }
}

/** Cancels the work beneath the lock, dismisses any question that it asks, and waits until it has ended. */
export async function stopAppWork(pace: Pace): Promise<void> {
  while (appWork.size > 0) {
    for (const work of appWork) work.abort();
    closeAllOverlays('app');
    await breathe();
    await pace(0);
  }
}

function ProgressBar({ label, progress }: { label: string; progress: StoreApi<number> }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(useStore(progress) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${Math.max(percent, 3)}%` }]} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: { borderRadius: RADIUS.round, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: 8, backgroundColor: colors.accent },
}));
