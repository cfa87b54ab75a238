import fs from 'node:fs';

import { fonts } from '../src/constants/theme';

const infoPlist = fs.readFileSync('ios/Kilotill/Info.plist', 'utf8');

test('every iOS permission is also explained in Spanish', () => {
  const keyPattern = /NS\w+UsageDescription/g;
  const spanishTexts = fs.readFileSync(
    'ios/Kilotill/es.lproj/InfoPlist.strings',
    'utf8',
  );

  expect(spanishTexts.match(keyPattern).sort()).toEqual(
    infoPlist.match(keyPattern).sort(),
  );
});

test.each(Object.values(fonts))('both projects include the font %s', family => {
  expect(infoPlist).toContain(`<string>${family}.ttf</string>`);
  expect(fs.readdirSync('android/app/src/main/assets/fonts')).toContain(
    `${family}.ttf`,
  );
});
