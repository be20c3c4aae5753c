import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { themed, useColors } from '../context/Palette';
import { t } from '../services/texts';
import { RADIUS, SIZE, SPACE, TYPE } from '../styles/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  testID?: string;
}

export function SearchBox({ label, value, onChange, testID }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name="search" size={20} tone="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().muted}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        testID={testID}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" tone="muted" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACE.m,
    borderRadius: RADIUS.card,
    backgroundColor: colors.well,
  },
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.s,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
