import { FormikProvider, useFormik } from 'formik';
import { object } from 'yup';

import { DisplayNameField } from '@/components/DisplayNameField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/useToast';
import { useUpdateMe } from '@/hooks/useMe';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { displayNameSchema } from '@/lib/validation/account';
import { toSingleLine } from '@/lib/validation/text';

const NAME_FORM_SCHEMA = object({ displayName: displayNameSchema });

interface EditNameSheetProps {
  isOpen: boolean;
  displayName: string;
  onClose(): void;
}

export function EditNameSheet({ isOpen, ...formProps }: EditNameSheetProps) {
  return (
    <Sheet isOpen={isOpen} title="Edit your name" onClose={formProps.onClose}>
      <NameForm {...formProps} />
    </Sheet>
  );
}

function NameForm({ displayName, onClose }: Omit<EditNameSheetProps, 'isOpen'>) {
  const { showToast } = useToast();
  const updateMe = useUpdateMe();
  const form = useFormik({
    initialValues: { displayName },
    validationSchema: NAME_FORM_SCHEMA,
    async onSubmit(values, { setFieldError }) {
      try {
        await updateMe.mutateAsync({ displayName: toSingleLine(values.displayName) });
        onClose();
        showToast('Name saved');
      } catch (error) {
        setFieldError('displayName', getErrorMessage(error));
      }
    },
  });

  return (
    <FormikProvider value={form}>
      <DisplayNameField
        hint="Shown on your listings and in your conversations."
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <Button label="Save" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </FormikProvider>
  );
}
