import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';

export function InfoNote({ children }) {
  return (
    <Row align="flex-start">
      <Icon name="information-circle-outline" size={18} color="mutedText" />
      <Typography flex variant="caption" color="mutedText">
        {children}
      </Typography>
    </Row>
  );
}
