import { createContext, useContext } from 'react';

export const FormatterContext = createContext(null);

/** Returns the `createFormatter` functions for the app's language and the member's business. */
export function useFormatter() {
  return useContext(FormatterContext);
}
