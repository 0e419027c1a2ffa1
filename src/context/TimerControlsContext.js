import { createContext, useContext } from 'react';

export const TimerControlsContext = createContext(null);

/** Returns `runTimerAction`; see `useTimerPrompt`. */
export const useRunTimerAction = () => useContext(TimerControlsContext);
