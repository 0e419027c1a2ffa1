import { createContext } from 'react';

/** The most that text grows with the device's text size. */
export const MaxFontScaleContext = createContext(2);
