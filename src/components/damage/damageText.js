import { DAMAGE_KIND_LABELS } from '../../constants/damageKinds';

const CAR_WHEEL_NAMES = ['Front left', 'Front right', 'Rear left', 'Rear right'];

export const CAR_WHEEL_COUNT = CAR_WHEEL_NAMES.length;

export function getWheelName(index, count) {
  const isCarWheel = count === CAR_WHEEL_COUNT && index < count;
  return isCarWheel ? CAR_WHEEL_NAMES[index] : `Wheel ${index + 1}`;
}

export function describeKinds(kinds) {
  return kinds.map((kind) => DAMAGE_KIND_LABELS[kind]).join(', ');
}
