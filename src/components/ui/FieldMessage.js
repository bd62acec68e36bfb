import { Typography } from './Typography';

/** @param {{error?: string, hint?: string}} props The line under a control; `error` replaces `hint`. */
export function FieldMessage({ error, hint }) {
  if (error) {
    return (
      <Typography variant="caption" color="danger" accessibilityRole="alert" aria-live="polite">
        {error}
      </Typography>
    );
  }
  if (!hint) return null;
  return (
    <Typography variant="caption" color="mutedText">
      {hint}
    </Typography>
  );
}
