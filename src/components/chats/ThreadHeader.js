import { useAccess } from '../../hooks/useAccess';
import { useTypingNames } from '../../hooks/useChatPresence';
import { CallButtons } from '../calls/CallButtons';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { navigateBack } from '../ui/ScreenHeader';
import { Typography } from '../ui/Typography';
import { describeAudience, describeTyping } from './chatText';

export function ThreadHeader({ chat, isTab }) {
  const { isClient } = useAccess();
  const typingText = describeTyping(useTypingNames(chat.id));
  const audience = describeAudience(chat, isClient);

  return (
    <Row>
      {isTab ? null : <IconButton icon="arrow-back" label="Back" onPress={navigateBack} />}
      <Column flex>
        <Typography
          variant={isTab ? 'subheading' : 'bodyStrong'}
          accessibilityRole="header"
          numberOfLines={1}
        >
          {chat.title}
        </Typography>
        <Typography variant="caption" color="mutedText" numberOfLines={1} ellipsizeMode="head">
          {typingText ? `${audience} · ${typingText}` : audience}
        </Typography>
      </Column>
      <CallButtons chat={chat} />
    </Row>
  );
}
