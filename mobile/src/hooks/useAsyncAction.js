import { useRef, useState } from 'react';
import { useToast } from './useToast.js';

/** Returns `[run, isRunning]`. `run` ignores calls while `action` is running, and shows the error that it throws. */
export function useAsyncAction(action) {
  const { showError } = useToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [run, isRunning];
}
