import { addDays, startOfDay } from 'date-fns';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

function getStartOfToday(): number {
  return startOfDay(Date.now()).getTime();
}

/** The start of the current day. It changes at midnight and when the app returns on a later day. */
export function useToday(): number {
  const [today, setToday] = useState(getStartOfToday);

  useEffect(() => {
    const updateToday = (): void => setToday(getStartOfToday());
    const timeout = setTimeout(updateToday, addDays(today, 1).getTime() - Date.now());
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [today]);

  return today;
}
