import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Formik } from 'formik';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { FormTextField } from '@/components/ui/FormTextField';
import { spacing } from '@/constants/theme';

const { scrollTo } = ScrollView.prototype;

async function submitForm(formProps) {
  render(
    <Formik initialValues={{ title: '', price: '' }} onSubmit={async () => {}} {...formProps}>
      {(form) => (
        <FormScrollView footer={<Button label="Publish" onPress={form.submitForm} />}>
          <FormTextField name="title" label="Title" style={{ top: 200 }} />
          <FormTextField name="price" label="Price" style={{ top: 500 }} />
        </FormScrollView>
      )}
    </Formik>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Publish' }));
}

beforeEach(() => {
  scrollTo.mockClear();
  // Jest has no layout engine, so each field reports the `top` of its style.
  View.prototype.measureLayout.mockImplementation(function (_container, onSuccess) {
    onSuccess(0, StyleSheet.flatten(this.props.style).top);
  });
});

test('scrolls to the topmost error after failed validation', async () => {
  await submitForm({ validate: () => ({ price: 'Enter a price', title: 'Enter a title' }) });

  await waitFor(() =>
    expect(scrollTo).toHaveBeenCalledWith({ y: 200 - spacing.lg, animated: true }),
  );
});

test('scrolls to an error that the submit handler sets', async () => {
  await submitForm({ onSubmit: async (_values, form) => form.setErrors({ price: 'Too high' }) });

  await waitFor(() =>
    expect(scrollTo).toHaveBeenCalledWith({ y: 500 - spacing.lg, animated: true }),
  );
});

test('does not scroll after a successful submit', async () => {
  await submitForm({});

  expect(scrollTo).not.toHaveBeenCalled();
});
