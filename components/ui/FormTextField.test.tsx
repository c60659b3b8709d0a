import { render, screen, userEvent } from '@testing-library/react-native';
import { Formik } from 'formik';

import { FormTextField } from '@/components/ui/FormTextField';

const ERROR = 'Too short';

function renderField(fieldProps = {}, formProps = {}) {
  render(
    <Formik
      initialValues={{ secret: '' }}
      validate={({ secret }) => (secret.length < 3 ? { secret: ERROR } : {})}
      onSubmit={jest.fn()}
      {...formProps}
    >
      <FormTextField name="secret" label="Secret" {...fieldProps} />
    </Formik>,
  );
  return screen.getByLabelText('Secret');
}

test('withholds the error during the first edit', async () => {
  await userEvent.type(renderField(), 'a', { skipBlur: true });

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('shows the error after a blur', async () => {
  await userEvent.type(renderField(), 'a');

  expect(await screen.findByRole('alert')).toHaveTextContent(ERROR);
});

test('shows the error during the first edit with showsErrorWhileTyping', async () => {
  await userEvent.type(renderField({ showsErrorWhileTyping: true }), 'a', { skipBlur: true });

  expect(await screen.findByRole('alert')).toHaveTextContent(ERROR);
});

test('keeps a submit error when the field blurs unchanged', async () => {
  const input = renderField(
    {},
    { initialValues: { secret: 'valid' }, initialErrors: { secret: 'Already taken' } },
  );

  await userEvent.type(input, '');

  expect(screen.getByRole('alert')).toHaveTextContent('Already taken');
});

test('masks a password', () => {
  expect(renderField({ isPassword: true })).toHaveProp('secureTextEntry', true);
});

test('reveals a password on request', async () => {
  const input = renderField({ isPassword: true });

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(input).toHaveProp('secureTextEntry', false);
});
