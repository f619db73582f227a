import { createContext } from 'react';

export const AdaptersContext = createContext(null);
