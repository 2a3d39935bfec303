import { getInitials } from './initials';

it.each([
  ['Akosua’s Kitchen', 'AK'],
  ['Nii', 'N'],
  ['  kofi   asante boateng', 'KA'],
  ['A & C Mall', 'AC'],
  ['ɛfua ɔsei', 'ƐƆ'],
  ['🍲 Jollof Hub', 'JH'],
])('abbreviates "%s" as %s', (name, initials) => {
  expect(getInitials(name)).toBe(initials);
});
