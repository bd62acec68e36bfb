import { useState } from 'react';

import { getErrorMessage } from '../../utils/errors';
import { ActionButton } from './ActionButton';
import { Banner } from './Banner';
import { Column } from './Column';
import { Sheet } from './Sheet';

/**
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} props.confirmLabel
 * @param {string} [props.cancelLabel]
 * @param {'primary' | 'danger'} [props.variant]
 * @param {() => unknown} props.onConfirm Awaited: success closes the sheet, a rejection shows in it.
 */
export function ConfirmSheet({ visible, onClose, title, message, children, ...actionProps }) {
  return (
    <Sheet visible={visible} onClose={onClose} title={title} subtitle={message}>
      {children}
      <ConfirmActions onClose={onClose} {...actionProps} />
    </Sheet>
  );
}

function ConfirmActions({ confirmLabel, cancelLabel = 'Cancel', variant, onConfirm, onClose }) {
  const [errorMessage, setErrorMessage] = useState(null);

  async function handleConfirm() {
    setErrorMessage(null);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <Column gap="sm">
      {errorMessage ? <Banner tone="danger" title={errorMessage} /> : null}
      <ActionButton label={confirmLabel} variant={variant} onPress={handleConfirm} />
      <ActionButton label={cancelLabel} variant="secondary" onPress={onClose} />
    </Column>
  );
}
