import { createContext } from 'react';

/** The value is `showToast({ message, isError?, action? })`. */
export const ToastContext = createContext(null);
