import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { useColors } from '../../context/Palette';
import { useSteady } from '../../hooks/useSteady';
import type { Key } from '../../ledger/money/sum';
import { nudge } from '../../services/haptics';
import { t } from '../../services/texts';
import type { Tone } from '../../styles/colors';
import { SIZE } from '../../styles/tokens';
import { DigitKeys } from './DigitKeys';
import { MAX_GROWTH, useKeyStyles } from './keyStyles';

interface Props {
  tone: Tone;
  busy: boolean;
  onKey: (key: Key) => void;
  onSave: () => void;
  onSaveAndNext?: () => void;
}

const TALL_SCREEN = 780;

/** The editor's own keypad, with Save under the thumb that pressed the add button. */
export function Keypad({ tone, busy, onKey, onSave, onSaveAndNext }: Props): ReactNode {
  const styles = useKeyStyles();
  const fill = { backgroundColor: useColors()[tone] };
  const oneRow = { minHeight: useWindowDimensions().height >= TALL_SCREEN ? 54 : SIZE.touch };
  const press = useSteady((key: Key) => {
    nudge();
    onKey(key);
  });
  return (
    // A mouse click on a key must leave the focus in the amount, where the keyboard types.
    <View onPointerDown={(event) => event.preventDefault()} style={styles.row}>
      <DigitKeys tone={tone} minHeight={oneRow.minHeight} onKey={press} />
      <View style={styles.side}>
        <Touch
          label={t('editor.keys.erase')}
          onPress={() => press('erase')}
          onLongPress={() => press('clear')}
          testID="key-erase"
          style={[styles.key, oneRow]}
        >
          <Icon name="backspace-outline" />
        </Touch>
        {onSaveAndNext && (
          <Touch
            label={t('editor.saveAndNext')}
            disabled={busy}
            onPress={onSaveAndNext}
            testID="save-and-next"
            style={[styles.key, styles.outlined, oneRow]}
          >
            <Words variant="caption" centred maxFontSizeMultiplier={MAX_GROWTH}>
              {t('editor.saveAndNext')}
            </Words>
          </Touch>
        )}
        <Touch
          label={t('common.save')}
          disabled={busy}
          onPress={onSave}
          testID="save"
          style={[styles.key, styles.grow, fill]}
        >
          <Icon name="checkmark" tone="onFill" />
          <Words variant="labelStrong" tone="onFill" maxFontSizeMultiplier={MAX_GROWTH}>
            {t('common.save')}
          </Words>
        </Touch>
      </View>
    </View>
  );
}
