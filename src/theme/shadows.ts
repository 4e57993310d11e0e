export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.03)' },
};
