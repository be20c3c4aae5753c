import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorText, t } from '../services/texts';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { closeAllOverlays } from './overlay/stack';

interface State {
  fault?: { error: unknown };
}

/** The error boundary: a fault in drawing shows a way back instead of a blank screen. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  override state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { fault: { error } };
  }

  override render(): ReactNode {
    if (!this.state.fault) return this.props.children;
    return (
      <View style={styles.page}>
        <EmptyState icon="construct-outline" title={t('start.crashed')} hint={t('start.crashedHint')}>
          <Notice tone="danger" text={errorText(this.state.fault.error)} />
          <Button
            label={t('common.retry')}
            onPress={() => {
              closeAllOverlays();
              this.setState({ fault: undefined });
            }}
          />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });
