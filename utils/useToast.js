import { createContext, useContext } from 'react';

export const ShowToastContext = createContext(null);

/**
 * Returns `showToast(toast)`. A toast is { message, isError?, durationMs?, action?: { label, onPress } },
 * a function from the toast on screen to the next one, or null to remove it.
 */
export const useToast = () => useContext(ShowToastContext);
