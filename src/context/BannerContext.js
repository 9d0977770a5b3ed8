import { createContext } from 'react';

/** Holds an element that every screen shows under its header, or null. */
export const BannerContext = createContext(null);
