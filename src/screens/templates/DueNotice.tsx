import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { t } from '../../services/texts';
import { useWaitingCount } from './useWaitingCount';

export function DueNotice(): ReactNode {
  const { navigate } = useNavigation();
  const count = useWaitingCount();
  if (count === 0) return null;
  return (
    <Notice
      text={t('templates.waiting', { count })}
      action={{ label: t('templates.review'), onPress: () => navigate('templates') }}
      testID="templates-due"
    />
  );
}
