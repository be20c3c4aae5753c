import { memo, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { SwipeRow } from 'react-native-swipe-list-view';
import { Touch } from '../../components/Touch';
import { useLedger } from '../../hooks/useLedger';
import type { Operation } from '../../ledger/records';
import { nudge } from '../../services/haptics';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { actOn, askWhatToDo } from './cardActions';
import { CardFace } from './CardFace';
import { selectCardFacts, spokenFacts } from './cardFacts';
import { SwipeHint, type SwipeAction } from './SwipeHint';

declare module 'react-native-swipe-list-view' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- it must repeat the library's, which lacks `children`
  interface IPropsSwipeRow<T> {
    children: ReactNode;
  }
}

interface Props {
  operation: Operation;
  /** Undefined unless the list is selecting. */
  selected: boolean | undefined;
  onToggle: (id: string) => void;
  /** Holds the list still during a swipe. */
  setScrollEnabled: (enabled: boolean) => void;
}

/** A finger may drift this far and still tap. */
const DRIFT = 10;
const ACTS_AT = 80;
const GLIDE = { friction: 14, tension: 120 };
/** The row always returns on a spring. This one is over within a few frames. */
const SNAP = { friction: 130, tension: 10_000 };

function actionAt(offset: number, least: number): SwipeAction | undefined {
  if (Math.abs(offset) < least) return undefined;
  return offset > 0 ? 'copy' : 'delete';
}

/** A card of the list: tap to edit, hold for the menu, swipe right to copy and left to delete. */
export const OperationCard = memo(function OperationCard({
  operation,
  selected,
  onToggle,
  setScrollEnabled,
}: Props): ReactNode {
  const facts = useLedger(selectCardFacts)(operation);
  const spring = useReducedMotion() ? SNAP : GLIDE;
  const selecting = selected !== undefined;
  const [uncovered, setUncovered] = useState<SwipeAction>();
  const [armed, setArmed] = useState(false);
  const [held, setHeld] = useState(false);
  const row = useRef<SwipeRow<never>>(null);
  // The list hands this view to another operation, perhaps while it is still sliding back.
  useLayoutEffect(() => row.current?.closeRowWithoutAnimation(), [operation.id]);

  const openMenu = async (): Promise<void> => {
    nudge('firm');
    const choice = await askWhatToDo(operation, facts);
    if (choice === 'select') onToggle(operation.id);
    else if (choice) actOn(operation, choice);
  };
  const holding = {
    enabled: !selecting,
    maxDistance: DRIFT,
    runOnJS: true,
    // Lets a browser scroll. The detector's own setting is wiped each time that the gesture is configured.
    touchAction: 'pan-y',
    onActivate: () => {
      setHeld(true);
      void openMenu().finally(() => setHeld(false));
    },
  };
  const hold = useLongPressGesture(holding);
  const press = (): void => {
    if (selecting) onToggle(operation.id);
    // A swipe with a mouse ends in a click.
    else if (!uncovered) actOn(operation, 'edit');
  };

  return (
    <SwipeRow<never>
      ref={row}
      closeOnRowPress={false}
      disableHiddenLayoutCalculation
      directionalDistanceChangeThreshold={selecting ? Infinity : DRIFT}
      {...spring}
      setScrollEnabled={setScrollEnabled}
      onSwipeValueChange={({ value }) => {
        setUncovered(actionAt(value, DRIFT));
        setArmed(Math.abs(value) >= ACTS_AT);
      }}
      swipeGestureEnded={(_, { translateX }) => {
        const action = actionAt(translateX, ACTS_AT);
        if (!action) return;
        nudge();
        actOn(operation, action);
      }}
      style={styles.row}
    >
      <SwipeHint action={uncovered} armed={armed} />
      <GestureDetector gesture={hold} touchAction="pan-y">
        <Touch
          role={selecting ? 'checkbox' : 'button'}
          aria-checked={selected}
          label={spokenFacts(facts)}
          accessibilityActions={selecting ? [] : [{ name: 'longpress', label: t('operations.moreActions') }]}
          onAccessibilityAction={() => void openMenu()}
          onPress={press}
          // A browser would turn the lifted finger into a click on the menu that has just opened beneath it.
          onTouchEnd={(event) => held && event.preventDefault()}
          testID={`operation-${operation.id}`}
        >
          <CardFace facts={facts} selected={selected} />
        </Touch>
      </GestureDetector>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({ row: { marginBottom: SPACE.s } });
