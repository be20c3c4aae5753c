import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useLedger } from '../../hooks/useLedger';
import { selectTemplates } from '../../ledger/templates/editing';
import { t } from '../../services/texts';
import { addTemplate } from './openTemplate';
import { PostingFailure } from './PostingFailure';
import { TemplateCard } from './TemplateCard';

export function TemplatesPage(): ReactNode {
  const templates = useLedger(selectTemplates);
  return (
    <Screen
      title={t('templates.title')}
      actions={
        <IconButton icon="add" tone="accent" label={t('templates.add')} onPress={addTemplate} testID="add-template" />
      }
    >
      <PostingFailure />
      {templates.map((template) => (
        <TemplateCard key={template.id} template={template} />
      ))}
      {templates.length === 0 && (
        <EmptyState icon="repeat" title={t('templates.empty')} hint={t('templates.emptyHint')}>
          <Button label={t('templates.add')} onPress={addTemplate} testID="add-first-template" />
        </EmptyState>
      )}
    </Screen>
  );
}
