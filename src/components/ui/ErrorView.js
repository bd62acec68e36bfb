import { EmptyView } from './EmptyView';

/** @param {{message: string, onRetry?: () => unknown, title?: string, icon?: string}} props */
export function ErrorView({
  message,
  onRetry,
  title = 'Couldn’t load this',
  icon = 'alert-circle-outline',
}) {
  return (
    <EmptyView
      icon={icon}
      title={title}
      message={message}
      actionLabel="Retry"
      actionIcon="refresh"
      onAction={onRetry}
    />
  );
}
