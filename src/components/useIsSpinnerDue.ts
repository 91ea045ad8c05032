import { useEffect, useState } from 'react';

const SPINNER_DELAY_MS = 2_000;

/** Returns true from `SPINNER_DELAY_MS` after the component mounts. */
export function useIsSpinnerDue(): boolean {
  const [isDue, setIsDue] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsDue(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return isDue;
}
