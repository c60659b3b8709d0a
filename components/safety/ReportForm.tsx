import { FormikProvider, useFormik } from 'formik';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useCreateReport } from '@/hooks/useCreateReport';
import { getErrorMessage } from '@/lib/api/errorMessages';
import type { Schemas } from '@/lib/api/types';
import { reportSchema } from '@/lib/validation/report';

export type ReportTarget = Pick<Schemas['ReportRequest'], 'targetType' | 'targetId'>;

interface ReportValues {
  reason?: Schemas['ReportReason'];
  text: string;
}

const REASONS: { value: Schemas['ReportReason']; label: string }[] = [
  { value: 'spam', label: 'Spam' },
  { value: 'not_a_book', label: 'Not a book' },
  { value: 'offensive', label: 'Offensive' },
  { value: 'scam', label: 'Scam' },
  { value: 'other', label: 'Something else' },
];

interface ReportFormProps {
  target: ReportTarget;
  onChangeText(text: string): void;
  onCancel(): void;
  onReported(): void;
}

export function ReportForm({ target, onChangeText, onCancel, onReported }: ReportFormProps) {
  const { mutate: createReport, isPending, error } = useCreateReport();
  const form = useFormik<ReportValues>({
    initialValues: { reason: undefined, text: '' },
    validationSchema: reportSchema,
    onSubmit: async ({ reason, text }) => {
      if (reason !== undefined) {
        const report = { ...target, reason, text: text.trim() || undefined };
        createReport(report, { onSuccess: onReported });
      }
    },
  });

  return (
    <FormikProvider value={form}>
      <Field label="What’s wrong?" error={form.submitCount > 0 ? form.errors.reason : undefined}>
        <ChipGroup role="radiogroup" label="Reason">
          {REASONS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={form.values.reason === value}
              onPress={() => form.setFieldValue('reason', value)}
            />
          ))}
        </ChipGroup>
      </Field>
      <FormTextField
        name="text"
        label="Details (optional)"
        placeholder="What should a moderator know?"
        hint="Only moderators see your report."
        multiline
        showsErrorWhileTyping
        onChangeText={onChangeText}
      />
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <View style={styles.actions}>
        <Button label="Send report" isLoading={isPending} onPress={form.submitForm} />
        <Button variant="ghost" label="Cancel" onPress={onCancel} />
      </View>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
