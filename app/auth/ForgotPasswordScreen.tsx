import { AuthFormLayout } from '@/app/auth/AuthFormLayout';
import { EmailField } from '@/app/auth/EmailField';
import { useAuthForm } from '@/app/auth/useAuthForm';
import type { ScreenProps } from '@/app/navigation/routes';
import { useServices } from '@/context/ServicesContext';
import { useRequestLink } from '@/hooks/useAuthRequests';
import { createEmailSchema } from '@/lib/validation/account';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { universityDomain } = useServices().config;
  const requestLink = useRequestLink();
  const form = useAuthForm({
    initialValues: { email: route.params?.email ?? '' },
    schema: createEmailSchema(universityDomain),
    async onSubmit({ email }) {
      const request = { email: email.trim(), purpose: 'passwordReset' } as const;
      await requestLink.mutateAsync(request);
      navigation.navigate('CheckInbox', request);
    },
  });

  return (
    <AuthFormLayout
      form={form}
      title="Forgot your password?"
      subtitle="We’ll e-mail you a link to choose a new one."
      submitLabel="Send link"
    >
      <EmailField
        error={form.fieldErrors.email}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
    </AuthFormLayout>
  );
}
