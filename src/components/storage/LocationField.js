import { FormTextField } from '../forms/FormTextField';

export function LocationField(fieldProps) {
  return (
    <FormTextField
      name="location"
      label="Location"
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
