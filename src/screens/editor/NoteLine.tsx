import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/form/FieldError';
import { useFieldStyles } from '../../components/form/fieldStyles';
import { IconButton } from '../../components/IconButton';
import { Words } from '../../components/Words';
import { useColors } from '../../context/Palette';
import { followEarlier } from '../../ledger/entry/entry';
import { suggestByNote } from '../../ledger/entry/habits';
import type { Operation } from '../../ledger/records';
import { currentLedger, device } from '../../services/store';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import type { EntryForm } from './entryForm';
import { useDictation } from './useDictation';

interface Props {
  form: EntryForm;
  /** Chips beneath the note. While one is being typed, earlier notes come before them. */
  children: ReactNode;
}

export function NoteLine({ form, children }: Props): ReactNode {
  const { values, errors, change } = form;
  const voice = useDictation(form);
  const field = useFieldStyles();
  const [found, setFound] = useState<readonly Operation[]>([]);
  const suggestions = values.note ? found.filter(({ type }) => type === values.type) : [];
  const type = (note: string): void => {
    change({ note });
    setFound(suggestByNote(currentLedger(), values.type, note));
  };
  const take = (earlier: Operation): void => {
    change(followEarlier(values, earlier, currentLedger(), device.decimalMark));
    setFound([]);
    Keyboard.dismiss();
  };
  return (
    <View style={styles.lines}>
      <FieldError text={voice.error} />
      {!!voice.remark && (
        <Words
          variant="caption"
          tone={voice.listening ? 'accent' : 'warning'}
          aria-live={voice.listening ? 'off' : 'polite'}
          testID="voice-remark"
        >
          {voice.remark}
        </Words>
      )}
      <View style={styles.line}>
        <TextInput
          aria-label={t('editor.note')}
          placeholder={t('editor.note')}
          placeholderTextColor={useColors().muted}
          value={values.note}
          onChangeText={type}
          enterKeyHint="done"
          testID="note"
          style={[field.box, field.input, styles.input, !!errors.note && field.wrong]}
        />
        <IconButton
          icon={voice.listening ? 'stop-circle' : 'mic-outline'}
          tone={voice.listening ? 'danger' : 'accent'}
          label={t(voice.listening ? 'voice.stop' : 'voice.start')}
          onPress={voice.toggle}
          testID="microphone"
        />
      </View>
      <FieldError text={errors.note} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {suggestions.map((earlier) => (
          <Chip
            key={earlier.id}
            icon="time-outline"
            label={earlier.note.slice(0, 40)}
            onPress={() => take(earlier)}
            testID="note-suggestion"
          />
        ))}
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minWidth: 0, minHeight: 44 },
  strip: { marginHorizontal: -SPACE.l },
  chips: { gap: SPACE.s, paddingHorizontal: SPACE.l },
});
