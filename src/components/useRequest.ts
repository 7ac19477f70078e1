import { useState } from 'react';

/** Runs one request at a time. A call made while `isRunning` is ignored. */
export function useRequest(request: () => Promise<void>): { isRunning: boolean; run: () => void } {
  const [isRunning, setIsRunning] = useState(false);
  const run = () => {
    if (isRunning) return;
    setIsRunning(true);
    void request().finally(() => setIsRunning(false));
  };
  return { isRunning, run };
}
