import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Toggle } from '../../components/form/Toggle';
import { Group } from '../../components/Group';
import { reportingFailure } from '../../components/overlay/ask';
import { Words } from '../../components/Words';
import { useLedger } from '../../hooks/useLedger';
import { selectActiveAccounts } from '../../ledger/accounts';
import { allowWidgetAmounts } from '../../services/lock/password';
import { lockRecord } from '../../services/lock/record';
import { preferences } from '../../services/preferences';
import { t } from '../../services/texts';
import { SettingLine } from './SettingLine';

function showOnWidget(id: string, shown: boolean): Promise<unknown> {
  return preferences.update((present) => ({
    ...present,
    widgetAccountIds: present.widgetAccountIds.filter((other) => other !== id).concat(shown ? id : []),
  }));
}

export function WidgetSettings(): ReactNode {
  const accounts = useLedger(selectActiveAccounts);
  const chosen = useStore(preferences.state, ({ value }) => value.widgetAccountIds);
  const lock = useStore(lockRecord);
  return (
    <Group heading={t('settings.widget')}>
      <SettingLine>
        <Words variant="label" tone="muted">
          {t(accounts.length > 0 ? 'settings.widgetHint' : 'settings.widgetNoAccounts')}
        </Words>
      </SettingLine>
      {accounts.map(({ id, name }) => (
        <SettingLine key={id}>
          <Toggle
            label={name}
            value={chosen.includes(id)}
            onChange={(shown) => reportingFailure(() => showOnWidget(id, shown))}
            testID={`widget-account-${id}`}
          />
        </SettingLine>
      ))}
      {lock?.password && (
        <SettingLine>
          <Toggle
            label={t('settings.widgetAmounts')}
            hint={t('settings.widgetAmountsHint')}
            value={lock.widgetAmounts}
            onChange={(allowed) => reportingFailure(() => allowWidgetAmounts(allowed))}
            testID="widget-amounts"
          />
        </SettingLine>
      )}
    </Group>
  );
}
