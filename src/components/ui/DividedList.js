import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

/** Puts a divider between its direct children. */
export function DividedList({ children, ...viewProps }) {
  return (
    <View {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
