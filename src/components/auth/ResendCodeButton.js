import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { useCountdown } from '../../hooks/useCountdown';
import { showToast } from '../../stores/toastStore';
import { CONTROL_HEIGHT } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';
import { Typography } from '../ui/Typography';

/** Shows a countdown until another code may be requested. The props are those of `CodeForm`. */
export function ResendCodeButton({ resendAfterSeconds, onResend }) {
  const { remainingSeconds, restartCountdown } = useCountdown(resendAfterSeconds);
  const { mutate, isPending, error } = useMutation({
    mutationFn: onResend,
    onSuccess: (response) => {
      restartCountdown(response.resendAfterSeconds);
      showToast('New code sent');
    },
  });
  const resendCode = () => mutate();

  if (error) {
    return (
      <Banner
        tone="danger"
        title={getErrorMessage(error)}
        actionLabel="Retry"
        onAction={resendCode}
      />
    );
  }
  if (remainingSeconds > 0) {
    return (
      <Column align="center" justify="center" style={styles.countdown}>
        <Typography color="mutedText" style={styles.digits}>
          Send a new code in {remainingSeconds} s
        </Typography>
      </Column>
    );
  }
  return (
    <ActionButton
      variant="secondary"
      label="Send a new code"
      loading={isPending}
      onPress={resendCode}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: CONTROL_HEIGHT },
  digits: { fontVariant: ['tabular-nums'] },
});
