import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../context/Palette';
import { t } from '../services/texts';
import { SPACE } from '../styles/tokens';

/** Stands where a figure will be once what it needs has loaded. */
export function Spinner(): ReactNode {
  return <ActivityIndicator color={useColors().accent} aria-label={t('common.loading')} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: SPACE.xxl } });
