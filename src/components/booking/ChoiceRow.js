import { useState } from 'react';

import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';
import { Typography } from '../ui/Typography';

/** Shows the option that has `value`, and opens an `OptionSheet` when there are alternatives. */
export function ChoiceRow({ icon, title, options, value, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { label, subtitle } = options.find((option) => option.value === value);
  const rowProps = { icon, title: label, subtitle };
  if (options.length === 1) return <ListRow {...rowProps} />;

  return (
    <>
      <ListRow
        {...rowProps}
        onPress={() => setIsSheetVisible(true)}
        trailing={
          <Typography variant="captionStrong" color="accent">
            Change
          </Typography>
        }
      />
      <OptionSheet
        title={title}
        options={options}
        value={value}
        onChange={onChange}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
