import { getInitials } from './text';

test.each([
  ['Ana Ortega García', 'AO'],
  ['Granja del Eresma', 'GE'],
  ['bar pepe', 'BP'],
  ['Álvaro', 'Á'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
