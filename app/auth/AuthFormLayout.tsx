import { useNavigation } from '@react-navigation/native';
import { FormikProvider, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AuthForm } from '@/app/auth/useAuthForm';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SubmitError } from '@/components/ui/SubmitError';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { hasErrorCode } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/errorMessages';

interface AuthFormLayoutProps<Values extends FormikValues> {
  form: AuthForm<Values>;
  title: string;
  subtitle: string;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** True when `children` already show `form.error`. */
  isErrorHandled?: boolean;
  children: ReactNode;
}

export function AuthFormLayout<Values extends FormikValues>({
  form,
  title,
  subtitle,
  submitLabel,
  isSubmitDisabled,
  isErrorHandled,
  children,
}: AuthFormLayoutProps<Values>) {
  const navigation = useNavigation();
  const { formik, error, fieldErrors, submitForm } = form;
  const hasFieldError = Object.keys(fieldErrors).some((name) => name in formik.values);
  const canRetry = hasErrorCode(error, 'unreachable', 'unavailable', 'internal');

  const footer = (
    <>
      {error !== undefined && !hasFieldError && !isErrorHandled && (
        <SubmitError
          message={getErrorMessage(error)}
          action={canRetry ? { label: 'Retry', onPress: submitForm } : undefined}
        />
      )}
      <Button
        label={submitLabel}
        isDisabled={isSubmitDisabled}
        isLoading={formik.isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      <FormikProvider value={formik}>
        <FormScrollView footer={footer} contentStyle={styles.content}>
          <View style={styles.heading}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="textSecondary">{subtitle}</Text>
          </View>
          {children}
        </FormScrollView>
      </FormikProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
  heading: { gap: spacing.xs },
});
