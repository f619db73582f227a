import { createContext } from 'react';

/** FormBody's registries of text inputs and invalid fields. Null outside a form. */
export const FormContext = createContext(null);
