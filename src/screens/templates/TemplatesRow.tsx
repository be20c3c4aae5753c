import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { t } from '../../services/texts';
import { useWaitingCount } from './useWaitingCount';

/** The way to the templates, with a badge while any is due. */
export function TemplatesRow(): ReactNode {
  const { navigate } = useNavigation();
  const count = useWaitingCount();
  const badge = count > 0 && {
    detail: t('templates.badge', { count }),
    trailing: <Icon name="alert-circle" size={20} tone="accent" />,
  };
  return (
    <Row
      icon="repeat"
      label={t('templates.title')}
      {...badge}
      onPress={() => navigate('templates')}
      testID="more-templates"
    />
  );
}
