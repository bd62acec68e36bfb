import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTypingNames } from '../../hooks/useChatPresence';
import { CallButtons } from '../calls/CallButtons';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { navigateBack } from '../ui/ScreenHeader';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { describeAudience, describeTyping } from './chatText';
import { ThreadSheets } from './ThreadSheets';

export function ThreadHeader({ chat, user, isTab }) {
  const [sheetName, setSheetName] = useState(null);
  const typingText = describeTyping(useTypingNames(chat.id));
  const audience = describeAudience(chat, user);
  const isStaff = user.role !== 'client';

  const heading = (
    <>
      <Typography
        variant={isTab ? 'subheading' : 'bodyStrong'}
        accessibilityRole="header"
        numberOfLines={1}
      >
        {chat.title}
      </Typography>
      <Row gap="xxs">
        <Typography
          variant="caption"
          color="mutedText"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.audience}
        >
          {typingText ? `${audience} · ${typingText}` : audience}
        </Typography>
        {isStaff ? <Icon name="chevron-down" size={14} color="mutedText" /> : null}
      </Row>
    </>
  );

  return (
    <Row>
      {isTab ? null : <IconButton icon="arrow-back" label="Back" onPress={navigateBack} />}
      {isStaff ? (
        <Touchable
          accessibilityHint="Shows the members"
          onPress={() => setSheetName('members')}
          style={styles.heading}
        >
          {heading}
        </Touchable>
      ) : (
        <Column flex>{heading}</Column>
      )}
      <CallButtons chat={chat} />
      <ThreadSheets chat={chat} userId={user.id} sheetName={sheetName} onChange={setSheetName} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  audience: { flexShrink: 1 },
});
