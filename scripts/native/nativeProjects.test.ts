import { readdirSync, readFileSync } from 'node:fs';

const infoPlist = readFileSync('ios/Garaa/Info.plist', 'utf8');
const fontFileNames = readdirSync('src/assets/fonts').filter((name) => name.endsWith('.ttf'));

test('names the scene delegate that the installed Expo exports', () => {
  const source = readFileSync(
    'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
    'utf8',
  );
  const className = /UISceneDelegateClassName<\/key>\s*<string>(\w+)</.exec(infoPlist)?.[1];

  expect(source).toContain(`@objc(${className})`);
});

test.each(fontFileNames)('registers %s on iOS', (fileName) => {
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

test.each(fontFileNames)('has an identical copy of %s for Android', (fileName) => {
  const copy = readFileSync(`android/app/src/main/assets/fonts/${fileName}`);

  expect(copy.equals(readFileSync(`src/assets/fonts/${fileName}`))).toBe(true);
});
