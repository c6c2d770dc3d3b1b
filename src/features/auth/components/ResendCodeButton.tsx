import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAction } from '@/shared/data';
import { showToast } from '@/shared/feedback';
import { useLocale } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { Button, Text } from '@/shared/ui';
import { useNow } from '@/shared/useNow';

import { requestCode } from '../api/authApi';

interface ResendCodeButtonProps {
  email: string;
  initialDelaySeconds: number;
  onResent: () => void;
}

function getDeadline(delaySeconds: number): number {
  return Date.now() + delaySeconds * 1000;
}

export function ResendCodeButton({ email, initialDelaySeconds, onResent }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [resendAt, setResendAt] = useState(() => getDeadline(initialDelaySeconds));
  const seconds = Math.ceil((resendAt - useNow(1000)) / 1000);

  const resend = useAction(async () => {
    const { resendDelaySeconds } = await requestCode({ email, locale });
    setResendAt(getDeadline(resendDelaySeconds));
    showToast('success', t('auth.verifyCode.resent'));
    onResent();
  });

  if (seconds > 0) {
    return (
      <Text variant="label" weight="medium" color="muted" align="center" style={styles.countdown}>
        {t('auth.verifyCode.resendIn', { seconds })}
      </Text>
    );
  }
  return (
    <Button
      label={t('auth.verifyCode.resend')}
      variant="text"
      isLoading={resend.isRunning}
      onPress={resend.run}
    />
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: spacing.md } });
