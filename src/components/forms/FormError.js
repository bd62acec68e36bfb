import { useFormState } from 'react-hook-form';

import { Banner } from '../ui/Banner';

/** Shows the error set by `setError('root', {message})`, with Retry when `onRetry` is given. */
export function FormError({ control, onRetry }) {
  const { errors } = useFormState({ control });
  const message = errors.root?.message;
  if (!message) return null;
  return <Banner tone="danger" title={message} actionLabel="Retry" onAction={onRetry} />;
}
