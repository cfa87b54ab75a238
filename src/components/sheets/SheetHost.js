import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';

const SheetContext = createContext(null);

/**
 * Draws open sheets above `children`. Sheets are ordinary views, not native modals, so they can
 * stack, toasts stay above them, and the share sheet can open while one closes.
 */
export function SheetHost({ children }) {
  const [sheetsById, setSheetsById] = useState(() => new Map());
  return (
    <SheetContext value={setSheetsById}>
      <View style={layout.fill}>
        <View
          aria-hidden={sheetsById.size > 0}
          collapsable={false}
          style={layout.fill}
        >
          {children}
        </View>
        {[...sheetsById].map(([id, sheet], index) => (
          <View
            key={id}
            aria-hidden={index < sheetsById.size - 1}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            {sheet}
          </View>
        ))}
      </View>
    </SheetContext>
  );
}

/** Renders `children` in the `SheetHost`, where a screen's own contexts are not available. */
export function SheetPortal({ children }) {
  const id = useId();
  const setSheetsById = useContext(SheetContext);

  useLayoutEffect(() => {
    setSheetsById(sheets => new Map(sheets).set(id, children));
  }, [setSheetsById, id, children]);

  useLayoutEffect(
    () => () =>
      setSheetsById(
        sheets => new Map([...sheets].filter(([key]) => key !== id)),
      ),
    [setSheetsById, id],
  );

  return null;
}
