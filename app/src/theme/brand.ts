// The app's mark on a 100-unit square: one speech bubble that holds three people.
export const BRAND = {
  color: '#0C775D',
  bubble:
    'M36 24h28a17 17 0 0 1 17 17v11a17 17 0 0 1-17 17H46L32.5 80.5a1.5 1.5 0 0 1-2.5-1.1V68A17 17 0 0 1 19 52V41a17 17 0 0 1 17-17z',
  people:
    'M50 34a6 6 0 1 0 0 12 6 6 0 0 0 0-12zM40 58a10 9.5 0 0 1 20 0v1H40zM35.5 39a4.3 4.3 0 1 0 0 8.6 4.3 4.3 0 0 0 0-8.6zM64.5 39a4.3 4.3 0 1 0 0 8.6 4.3 4.3 0 0 0 0-8.6zM28 58a8 8 0 0 1 11.5-7.5 13 13 0 0 0-2.3 8.5H28zM72 58a8 8 0 0 0-11.5-7.5 13 13 0 0 1 2.3 8.5H72z',
} as const;
