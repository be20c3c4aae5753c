import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { t } from '../../services/texts';
import { TemplatesRow } from '../templates/TemplatesRow';

export function MoreTab(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Screen tab title={t('common.tabs.more')}>
      <Group>
        <Row
          icon="pricetags-outline"
          label={t('categories.title')}
          onPress={() => navigate('categories')}
          testID="more-categories"
        />
        <Row
          icon="cash-outline"
          label={t('currencies.title')}
          onPress={() => navigate('currencies')}
          testID="more-currencies"
        />
        <Row
          icon="trash-outline"
          label={t('operations.recentlyDeleted')}
          onPress={() => navigate('recentlyDeleted')}
          testID="more-deleted"
        />
        <TemplatesRow />
      </Group>
      <Group>
        <Row icon="cloud-outline" label={t('backup.title')} onPress={() => navigate('backup')} testID="more-backup" />
        <Row
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigate('settings')}
          testID="more-settings"
        />
      </Group>
    </Screen>
  );
}
