/**
 * Wraps `task` so that one run is under way at a time. Calls made during a run cause one more run,
 * and all of them resolve when the last run has ended.
 */
export default function coalesceRuns(task) {
  let activeRun = null;
  let isRunRequested = false;

  async function runWhileRequested() {
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await task();
      }
    } finally {
      activeRun = null;
    }
  }

  return () => {
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  };
}
