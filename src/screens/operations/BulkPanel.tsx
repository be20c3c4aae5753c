import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { reportingFailure } from '../../components/overlay/ask';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { useColors } from '../../context/Palette';
import { t } from '../../services/texts';
import { HeaderPanel } from '../filter/HeaderPanel';
import { changeAccountOf, changeCategoryOf, changeDateOf, deleteAll } from './bulkFlows';

const ACTIONS = [
  { name: 'category', icon: 'pricetag-outline', tone: 'accent', run: changeCategoryOf },
  { name: 'account', icon: 'wallet-outline', tone: 'accent', run: changeAccountOf },
  { name: 'date', icon: 'calendar-outline', tone: 'accent', run: changeDateOf },
  { name: 'delete', icon: 'trash-outline', tone: 'danger', run: deleteAll },
] as const;

/** What can be done with the selected operations. The selection stays unless a change was saved. */
export function BulkPanel({ ids, onDone }: { ids: ReadonlySet<string>; onDone: () => void }): ReactNode {
  const colors = useColors();
  const [running, setRunning] = useState<string>();
  const start = async (name: string, run: (ids: readonly string[]) => Promise<boolean>): Promise<void> => {
    setRunning(name);
    const saved = await reportingFailure(() => run([...ids]));
    setRunning(undefined);
    if (saved) onDone();
  };
  return (
    <HeaderPanel>
      {ACTIONS.map(({ name, icon, tone, run }) => (
        <Touch
          key={name}
          label={t(`common.${name}`)}
          disabled={ids.size === 0 || running !== undefined}
          onPress={() => void start(name, run)}
          testID={`bulk-${name}`}
          style={styles.action}
        >
          {running === name ? (
            <ActivityIndicator aria-hidden color={colors[tone]} />
          ) : (
            <Icon name={icon} size={22} tone={tone} />
          )}
          <Words variant="caption" tone={tone} centred>
            {t(`common.${name}`)}
          </Words>
        </Touch>
      ))}
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
});
