import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { t } from '../../services/texts';
import { postOrShowFailure, usePostingFailure } from './autoPosting';

export function PostingFailure(): ReactNode {
  const reason = usePostingFailure();
  if (reason === null) return null;
  return (
    <Notice
      tone="danger"
      text={t('templates.postFailed', { reason })}
      action={{ label: t('common.retry'), onPress: postOrShowFailure }}
    />
  );
}
