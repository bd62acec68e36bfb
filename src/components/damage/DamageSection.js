import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { DamageRecordList } from './DamageRecordList';
import { getDamageRecords } from './damageRecords';
import { WheelSetDiagram } from './WheelSetDiagram';

export function DamageSection({ order }) {
  const records = getDamageRecords(order);
  if (records.length === 0) return null;

  return (
    <Card>
      <SectionHeader title="Damage at intake" />
      <WheelSetDiagram wheelCount={order.wheelCount} records={records} />
      <DamageRecordList wheelCount={order.wheelCount} records={records} />
    </Card>
  );
}
