import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { CurrencySearch } from '../../components/CurrencySearch';
import { reportingFailure } from '../../components/overlay/ask';
import { Words } from '../../components/Words';
import { themed } from '../../context/Palette';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { startLedger } from '../../ledger/currencies';
import { pickText } from '../../services/files/pickText';
import { deviceCurrency } from '../../services/locale';
import { store } from '../../services/store';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { restoreFrom } from '../backup/restoreFlow';
import { ConnectDriveButton } from '../drive/ConnectDriveButton';

/** Asks only for the reference currency. While the keyboard is open, the search has the page to itself. */
export function FirstLaunch(): ReactNode {
  const styles = useStyles();
  const searching = useKeyboardOpen();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.content}>
        {!searching && (
          <>
            <Words variant="display" role="heading" centred>
              {t('start.title')}
            </Words>
            <Words tone="muted" centred>
              {t('start.hint')}
            </Words>
          </>
        )}
        <CurrencySearch
          suggested={deviceCurrency ? [deviceCurrency] : []}
          onPick={(code) => reportingFailure(() => store.run(startLedger(code)))}
        />
        {!searching && (
          <>
            <Button
              label={t('restore.action')}
              icon="folder-open-outline"
              look="outlined"
              onPress={() => restoreFrom(pickText)}
              testID="restore-backup"
            />
            <ConnectDriveButton />
          </>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.panel },
  content: { flex: 1, gap: SPACE.m, padding: SPACE.l, paddingTop: 32 },
}));
