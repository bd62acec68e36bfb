export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(15, 23, 42, 0.05)' },
  raised: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.16)' },
  floating: { boxShadow: '0 6px 16px rgba(15, 23, 42, 0.22)' },
};
