import { readFileSync } from 'node:fs';

test('the installed react-native-health does not call setBridge:, which React Native compiles out', () => {
  const source = readFileSync(
    'node_modules/react-native-health/RCTAppleHealthKit/RCTAppleHealthKit.m',
    'utf8',
  );
  expect(source.match(/.*setBridge:.*/g)).toBeNull();
});
