import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import {
  getMillisecondsUntilMidnight,
  toIsoDate,
  type IsoDate,
} from '@/utils/isoDate';
import { useAdapters } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const TodayContext = createContext<IsoDate | null>(null);

/** Provides the local date, read again at midnight and on each app state change. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useAdapters();
  const [today, setToday] = useState(() => toIsoDate(clock.getNow()));

  useEffect(() => {
    let midnightTimer = setTimeout(
      updateToday,
      getMillisecondsUntilMidnight(clock.getNow())
    );

    function updateToday(): void {
      const now = clock.getNow();
      setToday(toIsoDate(now));
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(
        updateToday,
        getMillisecondsUntilMidnight(now)
      );
    }

    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
