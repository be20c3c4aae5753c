// The box that text fields and selectors share.
import { themed } from '../../context/Palette';
import { RADIUS, SPACE, TYPE } from '../../styles/tokens';

export const useFieldStyles = themed((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.well,
  },
  wrong: { borderColor: colors.danger },
  input: { ...TYPE.body, color: colors.text, outlineColor: colors.accent },
  selector: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  value: { flex: 1 },
}));
