import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../context/Palette';
import { t } from '../services/texts';
import { SIZE, SPACE } from '../styles/tokens';
import { IconButton } from './IconButton';
import { TopBar } from './TopBar';
import { Words } from './Words';

interface Props {
  /** Text, or something else to stand in its place. */
  title: ReactNode;
  /** A tab has no back arrow, and leaves room for the tab bar. */
  tab?: boolean;
  /** Icon buttons at the end of the top bar. */
  actions?: ReactNode;
  /** Off where the content brings its own list, which then pads its end with `useEndClearance`. */
  scrolls?: boolean;
  children: ReactNode;
}

export function useEndClearance(tab: boolean): number {
  return useSafeAreaInsets().bottom + (tab ? SIZE.tabClearance : SIZE.pageClearance);
}

export function Screen({ title, tab = false, actions, scrolls = true, children }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingBottom = useEndClearance(tab);
  return (
    <View style={styles.screen}>
      <TopBar>
        {!tab && (
          <View style={styles.back}>
            <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} testID="back" />
          </View>
        )}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <Words variant={tab ? 'display' : 'title'} role="heading" numberOfLines={2}>
              {title}
            </Words>
          ) : (
            title
          )}
        </View>
        {actions}
      </TopBar>
      {scrolls ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { paddingBottom }]}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  back: { marginStart: -SPACE.m, marginEnd: SPACE.xs },
  title: { flex: 1, minHeight: SIZE.touch, justifyContent: 'center' },
  content: { padding: SPACE.l, gap: SPACE.l },
}));
