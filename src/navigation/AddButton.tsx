import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Icon } from '../components/Icon';
import { askToChoose } from '../components/overlay/ask';
import { Touch } from '../components/Touch';
import { themed, useColors } from '../context/Palette';
import { OPERATION_TYPES } from '../ledger/records';
import { openEditor } from '../screens/editor/openEditor';
import { nudge } from '../services/haptics';
import { t } from '../services/texts';
import { RADIUS, SIZE } from '../styles/tokens';

const ICONS = { expense: 'arrow-up', income: 'arrow-down', transfer: 'swap-horizontal' } as const;

function addExpense(): void {
  nudge('firm');
  openEditor({ action: 'add' });
}

async function addOfChosenType(): Promise<void> {
  nudge('firm');
  const items = OPERATION_TYPES.map((value) => ({ value, label: t(`common.types.${value}`), icon: ICONS[value] }));
  const type = await askToChoose(t('common.addOperation'), items);
  if (type) openEditor({ action: 'add', type });
}

/** A tap opens the editor on an expense; holding it offers all three types. */
export function AddButton(): ReactNode {
  const styles = useStyles();
  return (
    <Touch
      label={t('common.addOperation')}
      onPress={addExpense}
      onLongPress={addOfChosenType}
      testID="add-operation"
      style={styles.button}
    >
      <LinearGradient colors={useColors().addGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.face}>
        <Icon name="add" size={36} tone="onFill" />
      </LinearGradient>
    </Touch>
  );
}

const useStyles = themed((colors) => ({
  button: { alignSelf: 'flex-end', borderRadius: RADIUS.round, boxShadow: colors.shadow },
  face: {
    width: SIZE.addButton,
    height: SIZE.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE.addButton / 2,
    boxShadow: 'inset 0 0 0 3px rgba(255, 255, 255, 0.3)',
  },
}));
