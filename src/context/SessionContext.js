import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/** Returns `{ user, store, sync, time, orders, notices }` of the signed-in user. */
export const useSession = () => useContext(SessionContext);
