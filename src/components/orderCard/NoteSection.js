import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Typography } from '../ui/Typography';

export function NoteSection({ order }) {
  if (!order.note) return null;

  return (
    <Card>
      <SectionHeader title="Staff note" />
      <Typography selectable>{order.note}</Typography>
    </Card>
  );
}
