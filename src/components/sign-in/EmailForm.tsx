import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { useDescribeFailure } from '@/hooks/use-failure';
import { useSendSignInEmailMutation } from '@/hooks/use-sign-in';
import { getFailureCode } from '@/services/api/failure';

/** Catches obvious slips only. The server validates the address. */
const emailSchema = z.object({
  email: z
    .string()
    .trim()
    .regex(/^[^\s@]+@[^\s@]+$/),
});

/** The route parameters of the screen that takes the code. */
export type CodeScreenParams = { email: string; resendDelaySeconds: string };

export function EmailForm({ onSent }: { onSent: (params: CodeScreenParams) => void }) {
  const { t } = useTranslation();
  const describeFailure = useDescribeFailure();
  const sendEmail = useSendSignInEmailMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(emailSchema),
    defaultValues: { email: '' },
  });

  const submitEmail = handleSubmit(({ email }) => {
    if (sendEmail.isPending) return;
    sendEmail.mutate(email, {
      onSuccess: ({ resendDelaySeconds }) => onSent({ email, resendDelaySeconds: String(resendDelaySeconds) }),
      onError: (error) =>
        setError(
          'email',
          getFailureCode(error) === 'invalid_request' ? {} : { type: 'server', message: describeFailure(error) },
        ),
    });
  });

  return (
    <>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState: { error } }) => (
          <TextField
            label={t('signIn.email')}
            icon="email-outline"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitEmail()}
            error={error && (error.type === 'server' ? error.message : t('signIn.invalidEmail'))}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        )}
      />
      <Button label={t('signIn.sendCode')} isLoading={sendEmail.isPending} onPress={() => void submitEmail()} />
    </>
  );
}
