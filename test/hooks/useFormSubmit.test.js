import { act, renderHook } from '@testing-library/react-native';
import { useForm, useFormState } from 'react-hook-form';

import { useFormSubmit } from '../../src/hooks/useFormSubmit';
import { ApiError } from '../../src/utils/errors';

function useTestForm(onSubmit) {
  const form = useForm({ defaultValues: { lines: [{ price: '30' }] } });
  const { errors } = useFormState({ control: form.control });
  return { errors, submitForm: useFormSubmit(form, onSubmit) };
}

async function getErrorsAfterRejection(fields) {
  const onSubmit = jest
    .fn()
    .mockRejectedValue(new ApiError({ status: 422, code: 'invalid', fields }));
  const { result } = renderHook(() => useTestForm(onSubmit));
  await act(() => result.current.submitForm());
  return result.current.errors;
}

test('a server field error appears at its field', async () => {
  const errors = await getErrorsAfterRejection({ 'lines.0.price': 'less_than_equal' });

  expect(errors.lines[0].price.type).toBe('less_than_equal');
});

test('an error for a field that the form lacks appears at the root', async () => {
  const errors = await getErrorsAfterRejection({ branchId: 'missing' });

  expect(errors.root.type).toBe('invalid');
});

test('two simultaneous presses submit once', async () => {
  const onSubmit = jest.fn();
  const { result } = renderHook(() => useTestForm(onSubmit));

  await act(() => Promise.all([result.current.submitForm(), result.current.submitForm()]));

  expect(onSubmit).toHaveBeenCalledTimes(1);
});
