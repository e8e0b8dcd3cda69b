import { readCoordinates } from './coordinates';

test.each([
  '52.5, -13.4',
  ' 52.5,-13.4 ',
  '52,5; -13,4',
  '52.5 −13.4',
  '52.5° N, 13.4° W',
  'https://www.google.com/maps/place/Shop/@52.1,-13.1,17z/data=!3d52.5!4d-13.4',
  'https://maps.apple.com/?ll=52.5%2C-13.4',
  'https://www.openstreetmap.org/#map=17/52.5/-13.4',
])('%s is read', (typed) => expect(readCoordinates(typed)).toEqual({ latitude: 52.5, longitude: -13.4 }));

test.each(['', 'Main Street 5', '52,5', '95.1, 13.4', 'https://maps.app.goo.gl/abc'])(
  '%j is refused',
  (typed) => expect(readCoordinates(typed)).toBeNull(),
);
