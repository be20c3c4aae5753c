// What the four reports' views have in common.
import { create } from 'zustand';
import type { RateBasis } from '../../ledger/filter/sums';
import type { Ledger } from '../../ledger/ledger';
import type { Scope } from '../../ledger/reports/scope';

export const REPORT_KINDS = ['months', 'categories', 'balances', 'meters'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export interface ReportViewProps {
  ledger: Ledger;
  scope: Scope;
}

/** It is not stored, so every start shows the figures that the other tabs show. */
export const useRateBasis = create<RateBasis>(() => 'current');
