import { useCallback, useState } from 'react';

/** The open state of a sheet. `openWith(value)` also records what the sheet is about. */
export function useDisclosure() {
  const [state, setState] = useState(null);
  const open = useCallback(() => setState({}), []);
  const openWith = useCallback(value => setState({ value }), []);
  const close = useCallback(() => setState(null), []);
  return { isOpen: state !== null, value: state?.value, open, openWith, close };
}
