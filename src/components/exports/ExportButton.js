import { useState } from 'react';

import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { ExportForm } from './ExportForm';

/** A header button whose props go to `ExportForm`. Its sheet stays open for further exports. */
export function ExportButton(formProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="share-outline" label="Export" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Export" onClose={() => setIsOpen(false)}>
        <ExportForm {...formProps} />
      </Sheet>
    </>
  );
}
