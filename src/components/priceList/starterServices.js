const STARTER_SERVICES = [
  { name: 'Powder coating', durationMin: 120 },
  { name: 'Diamond cut', durationMin: 90 },
  { name: 'Curb damage repair', durationMin: 60 },
  { name: 'Straightening', durationMin: 45 },
  { name: 'Crack weld', durationMin: 60 },
  { name: 'Wet painting', durationMin: 120 },
  { name: 'Polishing', durationMin: 60 },
  { name: 'Tire fitting', durationMin: 30 },
  { name: 'Balancing', durationMin: 30 },
];

export function listMissingStarterServices(services) {
  const existingNames = new Set(services.map(({ name }) => name.toLowerCase()));
  return STARTER_SERVICES.filter(({ name }) => !existingNames.has(name.toLowerCase()));
}
