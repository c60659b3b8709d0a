import { FormikProvider, useFormik } from 'formik';
import { object } from 'yup';

import { DisplayNameField } from '@/components/DisplayNameField';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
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
  if (!isOpen) {
    return null;
  }
  return (
    <FormSheet title="Edit your name" discardTitle="Discard this name?" onClose={formProps.onClose}>
      {({ setHasUnsavedText }) => (
        <NameForm {...formProps} onUnsavedTextChange={setHasUnsavedText} />
      )}
    </FormSheet>
  );
}

interface NameFormProps extends Omit<EditNameSheetProps, 'isOpen'> {
  onUnsavedTextChange(hasUnsavedText: boolean): void;
}

function NameForm({ displayName, onUnsavedTextChange, onClose }: NameFormProps) {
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
        onChangeText={(text) => onUnsavedTextChange(text !== displayName)}
        onSubmitEditing={form.submitForm}
      />
      <Button label="Save" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </FormikProvider>
  );
}
