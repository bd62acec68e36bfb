import { useFormState } from 'react-hook-form';

import { FormError } from '../forms/FormError';
import { Banner } from '../ui/Banner';

/** Says why saving failed, because the invalid field may be scrolled out of view. */
export function SaveErrorBanner({ control }) {
  const { errors } = useFormState({ control });

  if (errors.root?.type === 'version_conflict') {
    return (
      <Banner
        title={errors.root.message}
        message="Their changes are now shown with yours. Check the order and save again."
      />
    );
  }
  if (errors.root) return <FormError control={control} />;
  if (Object.keys(errors).length === 0) return null;
  return <Banner tone="danger" title="Not saved yet. Check the marked fields." />;
}
