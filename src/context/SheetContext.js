import { createContext } from 'react';

/** Null outside a sheet. Inside one, `setHasChanges(true)` makes it ask before it closes. */
export const SheetContext = createContext(null);
