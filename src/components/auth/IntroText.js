import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Column } from '../ui/Column';
import { Typography } from '../ui/Typography';

/** @param {{title: string, children: import('react').ReactNode}} props */
export function IntroText({ title, children }) {
  return (
    <Column gap="xs" style={styles.intro}>
      <Typography variant="title" accessibilityRole="header">
        {title}
      </Typography>
      <Typography color="mutedText">{children}</Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { marginTop: spacing.md },
});
