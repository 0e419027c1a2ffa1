import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** Returns the device services that the entry point handed in. */
export const useDevice = () => useContext(DeviceContext);
