// How the keypad's keys look.
import { themed } from '../../context/Palette';
import { RADIUS, SPACE } from '../../styles/tokens';

/** Keys keep their places at any text size, so their labels grow only this much. */
export const MAX_GROWTH = 1.15;

export const useKeyStyles = themed((colors) => ({
  row: { flexDirection: 'row', gap: SPACE.xs },
  digits: { flex: 1, gap: SPACE.xs },
  side: { width: 88, gap: SPACE.xs },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card, backgroundColor: colors.well },
  grow: { flex: 1 },
  operator: { flex: 0.8 },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.panel },
}));
