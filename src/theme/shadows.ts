// React Native would parse a string value again for every card.
export const shadows = {
  card: {
    boxShadow: [
      { offsetX: 0, offsetY: 2, blurRadius: 8, color: 'rgba(0, 0, 0, 0.03)' },
    ],
  },
};
