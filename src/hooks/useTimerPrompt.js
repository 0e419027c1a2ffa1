import { useCallback, useState } from 'react';
import useRunAction from './useRunAction.js';

/**
 * Runs timer actions that may first ask the user something.
 * `runTimerAction(action, onDone)` calls `action(answers)`. A `question` in its result opens
 * `prompt`, and `answerPrompt` calls the action again with the answers so far.
 */
export default function useTimerPrompt() {
  const runAction = useRunAction();
  const [prompt, setPrompt] = useState(null);

  const runTimerAction = useCallback(
    async (action, onDone, answers = {}) => {
      const { question, isDone } = await runAction(action(answers));
      setPrompt(question ? { question, action, onDone, answers } : null);
      if (isDone) {
        onDone?.();
      }
    },
    [runAction],
  );

  return {
    prompt,
    runTimerAction,
    answerPrompt: (answers) =>
      runTimerAction(prompt.action, prompt.onDone, { ...prompt.answers, ...answers }),
    cancelPrompt: () => setPrompt(null),
  };
}
