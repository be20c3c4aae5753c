import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Segments } from '../../components/form/Segments';
import { Group } from '../../components/Group';
import { reportingFailure } from '../../components/overlay/ask';
import { Screen } from '../../components/Screen';
import { preferences } from '../../services/preferences';
import { t } from '../../services/texts';
import { homeWidget } from '../../widget/homeWidget';
import { PasswordSettings } from './PasswordSettings';
import { SettingLine } from './SettingLine';
import { WidgetSettings } from './WidgetSettings';

const THEMES = ['light', 'dark', 'system'] as const;

export function SettingsPage(): ReactNode {
  const chosen = useStore(preferences.state, ({ value }) => value.theme);
  return (
    <Screen title={t('settings.title')}>
      <Group heading={t('settings.theme')}>
        <SettingLine>
          <Segments
            label={t('settings.theme')}
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={chosen}
            onChange={(theme) => reportingFailure(() => preferences.update((present) => ({ ...present, theme })))}
            testID="theme"
          />
        </SettingLine>
      </Group>
      <PasswordSettings />
      {homeWidget && <WidgetSettings />}
    </Screen>
  );
}
