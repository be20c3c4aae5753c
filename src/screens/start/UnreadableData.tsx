import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { pickText } from '../../services/files/pickText';
import { store } from '../../services/store';
import { errorText, t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { AutomaticBackups } from '../backup/AutomaticBackups';
import { restoreFrom } from '../backup/restoreFlow';

/** Stands in place of the app while the stored ledger cannot be read. */
export function UnreadableData(): ReactNode {
  const fault = useStore(store.state, (state) => state.fault);
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="alert-circle-outline" title={t('start.unreadable')} hint={t('start.unreadableHint')} />
        <Notice tone="danger" text={errorText(fault)} />
        <Button label={t('restore.action')} onPress={() => restoreFrom(pickText)} testID="restore-backup" />
        <Button label={t('common.retry')} look="outlined" onPress={() => store.open()} />
        <AutomaticBackups />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 }, content: { gap: SPACE.m, padding: SPACE.l } });
