// Today's date, which moves on at midnight and when the app returns.
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { todayOn } from '../ledger/command';
import type { Day } from '../ledger/days';
import { device } from '../services/store';

const CHECK_EVERY_MS = 30_000;

export const useToday = create<Day>(() => todayOn(device));

/** Mounted once, at the root. */
export function useCalendarWatch(): void {
  useEffect(() => {
    const check = (): void => useToday.setState(todayOn(device), true);
    const timer = setInterval(check, CHECK_EVERY_MS);
    const subscription = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
}
