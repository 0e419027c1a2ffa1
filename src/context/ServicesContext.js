import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns `{ account, clock, language }`. */
export const useServices = () => useContext(ServicesContext);
