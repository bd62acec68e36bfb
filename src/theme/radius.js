export const radius = {
  tag: 6,
  pill: 8,
  control: 12,
  card: 16,
  moneyCard: 20,
  sheet: 24,
  round: 999,
};
