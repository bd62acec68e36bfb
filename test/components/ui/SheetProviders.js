import { BottomSheetModalProvider, BottomSheetTextInput } from '@gorhom/bottom-sheet';

import { AdaptersContext } from '../../../src/context/AdaptersContext';

function SheetTextInput(inputProps) {
  return <BottomSheetTextInput testID="sheet-input" {...inputProps} />;
}

export function SheetProviders({ children }) {
  return (
    <AdaptersContext value={{ SheetTextInput }}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </AdaptersContext>
  );
}
