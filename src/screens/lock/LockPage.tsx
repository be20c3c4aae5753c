import type { ReactNode } from 'react';
import { BackHandler, KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Disc } from '../../components/Disc';
import { FormScroll } from '../../components/form/FormScroll';
import { Notice } from '../../components/Notice';
import { Words } from '../../components/Words';
import { themed, useColors } from '../../context/Palette';
import { useBackKey } from '../../hooks/useBackKey';
import { useForm } from '../../hooks/useForm';
import { nudge } from '../../services/haptics';
import { lockRecord } from '../../services/lock/record';
import { unlock } from '../../services/lock/session';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { AttemptField } from './AttemptField';
import { useWait } from './useWait';

export function LockPage({ onForgot }: { onForgot: () => void }): ReactNode {
  const styles = useStyles();
  const form = useForm({ password: '' });
  const record = useStore(lockRecord);
  const wait = useWait(record?.password);
  const fault = record ? form.errors.form : t('lock.unreadable');
  // Left to itself, the key would close a sheet or a page beneath the lock.
  useBackKey(() => BackHandler.exitApp());

  const submit = (): void =>
    void form.submit(({ password }) => {
      form.change({ password: '' });
      return unlock(password).catch((error: unknown) => {
        nudge('firm');
        throw error;
      });
    });
  return (
    <KeyboardAvoidingView behavior="padding" testID="lock" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <FormScroll contentContainerStyle={styles.content}>
          <View style={styles.heading}>
            <Disc icon="lock-closed" color={useColors().accent} size={88} />
            <Words variant="title" role="heading" centred>
              {t('lock.title')}
            </Words>
          </View>
          {record && (
            <AttemptField
              label={t('lock.password')}
              wait={wait}
              enterKeyHint="go"
              onSubmitEditing={submit}
              {...form.bind('password')}
            />
          )}
          {fault !== undefined && <Notice tone="danger" text={fault} />}
          <Button
            label={t(record ? 'lock.unlock' : 'common.retry')}
            disabled={wait > 0}
            onPress={submit}
            testID="unlock"
          />
          <Button
            label={t('lock.forgot')}
            look="plain"
            disabled={form.busy}
            onPress={onForgot}
            testID="forgot-password"
          />
        </FormScroll>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.panel },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.m, padding: SPACE.xxl },
  heading: { alignItems: 'center', gap: SPACE.l, marginBottom: SPACE.m },
}));
