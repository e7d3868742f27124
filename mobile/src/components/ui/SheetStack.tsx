import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const TopSheetIdContext = createContext<string | null>(null);
const SetOpenSheetIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(() => {});

/** Tracks the open sheets in the order in which they opened. */
export function SheetStackProvider({ children }: { children: ReactNode }) {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);

  return (
    <SetOpenSheetIdsContext value={setOpenSheetIds}>
      <TopSheetIdContext value={openSheetIds.at(-1) ?? null}>{children}</TopSheetIdContext>
    </SetOpenSheetIdsContext>
  );
}

/** Keeps a sheet on the stack while `isOpen`, and returns its ID. */
export function useSheetStackEntry(isOpen: boolean): string {
  const sheetId = useId();
  const setOpenSheetIds = useContext(SetOpenSheetIdsContext);

  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenSheetIds((sheetIds) => [...sheetIds, sheetId]);
    return () => setOpenSheetIds((sheetIds) => sheetIds.filter((otherId) => otherId !== sheetId));
  }, [isOpen, sheetId, setOpenSheetIds]);

  return sheetId;
}

/**
 * Hides its children from screen readers while another sheet covers them. `aria-modal` cannot: Android ignores
 * it, and iOS applies it only to sibling views. `sheetId` is null for the screens under every sheet.
 */
export function SheetStackLayer({ sheetId, children }: { sheetId: string | null; children: ReactNode }) {
  const isCovered = useContext(TopSheetIdContext) !== sheetId;

  return (
    <View
      // A flattened view would be created at each change, which moves all its native children.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
