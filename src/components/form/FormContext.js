import { createContext } from 'react';

/** Hands the result of useForm to the fields inside it. */
export const FormContext = createContext(null);
