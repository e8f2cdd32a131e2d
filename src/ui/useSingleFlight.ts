import { useRef, useState } from 'react';

/** Wraps `task` so that a call is ignored while an earlier one is running, as in a double tap. */
export function useSingleFlight(task: () => Promise<unknown>) {
  // The ref changes at once; the state changes only with the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runTask, isRunning] as const;
}
