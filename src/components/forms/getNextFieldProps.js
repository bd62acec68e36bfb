/** Returns the input props with which the return key focuses the field `name` of `form`. */
export function getNextFieldProps(form, name) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  };
}
