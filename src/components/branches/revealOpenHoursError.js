/** An invalid text field scrolls into view when it takes focus; the open hours cannot. */
export function revealOpenHoursError(form, textFieldNames, scrollView) {
  const isInvalid = (name) => form.getFieldState(name).invalid;
  if (isInvalid('branch.openHours') && !textFieldNames.some(isInvalid)) scrollView?.scrollToEnd();
}
