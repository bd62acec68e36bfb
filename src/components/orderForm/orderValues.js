import { getDamageRecords } from '../damage/damageRecords';
import { createLine } from './linePricing';

const DEFAULT_WHEEL_COUNT = 4;
const DEFAULT_DIAMETER = 18;

/** Returns the values that depend on the client: their last vehicle and wheels, and no points. */
export function getClientValues({ orderDefaults, vehicles }) {
  const vehicle = orderDefaults
    ? vehicles.find(({ id }) => id === orderDefaults.vehicleId)
    : vehicles.at(-1);
  return {
    vehicle: vehicle ?? null,
    wheelCount: orderDefaults?.wheelCount ?? DEFAULT_WHEEL_COUNT,
    diameter: orderDefaults?.diameter ?? DEFAULT_DIAMETER,
    pointsUsed: 0,
  };
}

export function createInitialValues(client, branchId) {
  return {
    ...getClientValues(client),
    branchId,
    technician: null,
    damageRecords: [],
    lines: [],
    discount: 0,
    finish: '',
    note: '',
    dueAt: null,
  };
}

export function toFormValues(order) {
  const { branchId, vehicleId, technicianId, wheelCount, diameter, discount, pointsUsed, dueAt } =
    order;
  return {
    branchId,
    vehicle: vehicleId
      ? { id: vehicleId, make: order.vehicleMake, plate: order.vehiclePlate }
      : null,
    technician: technicianId ? { id: technicianId, name: order.technicianName } : null,
    wheelCount,
    diameter,
    damageRecords: getDamageRecords(order),
    lines: order.lines.map((line) => ({
      ...line,
      followsWheelCount: line.qty === wheelCount,
      fixedPriceDiameter: diameter,
    })),
    discount,
    pointsUsed,
    finish: order.finish ?? '',
    note: order.note ?? '',
    dueAt,
  };
}

/** Returns the values that `appointment` prefills. Services archived since booking are omitted. */
export function getAppointmentValues({ branchId, serviceIds, note }, client, services) {
  const clientValues = getClientValues(client);
  const lines = services
    .filter(({ id, active }) => active && serviceIds.includes(id))
    .map((service) => createLine(service, clientValues));
  return { branchId, lines, note: note ?? '' };
}

/** Returns a primitive that is equal for two values that the server would store identically. */
function toComparableValue(name, value) {
  if (value === null || value === '') return null;
  if (name === 'vehicle' || name === 'technician') return value.id;
  if (name === 'dueAt') return Date.parse(value);
  if (name === 'lines') return JSON.stringify(value, ['serviceId', 'qty', 'price']);
  if (name === 'damageRecords') return JSON.stringify(value, ['wheelIndex', 'kinds', 'note']);
  return value;
}

export function getChangedValues(initialValues, values) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        toComparableValue(name, value) !== toComparableValue(name, initialValues[name]),
    ),
  );
}

export function hasChangedValues(initialValues, values) {
  return Object.keys(getChangedValues(initialValues, values)).length > 0;
}
