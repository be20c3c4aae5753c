import type { ReactNode } from 'react';
import { Disc } from '../../components/Disc';
import { iconOr } from '../../components/Icon';
import type { Account } from '../../ledger/records';

export function AccountDisc({ account, size }: { account: Pick<Account, 'icon' | 'color'>; size?: number }): ReactNode {
  return <Disc icon={iconOr(account.icon, 'wallet')} color={account.color} size={size} />;
}
