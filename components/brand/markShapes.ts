/** A ladle over an open book, on a square of 64. The app icon is drawn from these too. */
export const markShapes = {
  bowl: 'M15 26.5h24.5a12.25 12.25 0 0 1-24.5 0z',
  lines: [
    'M37.9 27.5l1.6-12.3a4.6 4.6 0 0 1 9.1 1.2',
    'M13 46.5c7-2.6 13.5-1.8 19 2.5c5.5-4.3 12-5.1 19-2.5',
  ],
  lineWidth: 3.2,
};
