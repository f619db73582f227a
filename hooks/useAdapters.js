import { useContext } from 'react';
import { AdaptersContext } from '../context/AdaptersContext';

export const useAdapters = () => useContext(AdaptersContext);
