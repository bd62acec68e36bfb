import { useSignInMethods } from '../../hooks/useSignInMethods';
import { CONTROL_HEIGHT, TOUCH_TARGET } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';
import { Skeleton } from '../ui/Skeleton';
import { ContactForm } from './ContactForm';

/** A `ContactForm` with the methods for which the server has a sender. */
export function AvailableContactForm({ onSubmit }) {
  const { data, error, refetch } = useSignInMethods();

  if (data?.methods.length > 0) return <ContactForm methods={data.methods} onSubmit={onSubmit} />;
  if (!data && !error) return <ContactFormSkeleton />;

  const message = error
    ? getErrorMessage(error)
    : 'Codes can’t be sent yet. Ask your administrator to set up SMS or e-mail.';
  return <Banner tone="danger" title={message} actionLabel="Retry" onAction={() => refetch()} />;
}

function ContactFormSkeleton() {
  return (
    <Column accessible accessibilityRole="progressbar" accessibilityLabel="Loading" gap="md">
      <Skeleton height={TOUCH_TARGET} shape="control" />
      <Skeleton height={CONTROL_HEIGHT} shape="control" />
      <Skeleton height={CONTROL_HEIGHT} shape="control" />
    </Column>
  );
}
