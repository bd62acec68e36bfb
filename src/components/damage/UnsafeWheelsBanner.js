import { Banner } from '../ui/Banner';
import { getDamageRecords, isUnsafe } from './damageRecords';
import { getWheelName } from './damageText';

export function UnsafeWheelsBanner({ order }) {
  const wheelNames = getDamageRecords(order)
    .filter(isUnsafe)
    .map(({ wheelIndex }) => getWheelName(wheelIndex, order.wheelCount));
  if (wheelNames.length === 0) return null;

  return (
    <Banner tone="danger" icon="warning" title={`Unsafe to repair: ${wheelNames.join(', ')}`} />
  );
}
