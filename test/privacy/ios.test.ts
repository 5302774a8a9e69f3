import { iosLeaks } from './iosLeaks';
import { planting, readAsIs } from './projectFiles';

const declaring = (key: string) =>
  planting('Info.plist', '<dict>', `$&<key>${key}</key><true/>`);

test('the app and its packages collect, track and share nothing', () => {
  expect(iosLeaks(readAsIs)).toEqual([]);
});

test.each([
  ['declares UIFileSharingEnabled', declaring('UIFileSharingEnabled')],
  [
    'declares NSPhotoLibraryAddUsageDescription',
    declaring('NSPhotoLibraryAddUsageDescription'),
  ],
  [
    'loosens transport security',
    planting('Info.plist', /(ArbitraryLoads<\/key>\s*)<false/, '$1<true'),
  ],
  [
    'has entitlements',
    planting('project.pbxproj', 'ENABLE_BITCODE', 'CODE_SIGN_ENTITLEMENTS'),
  ],
  ['tracks', planting('Jamraka/PrivacyInfo.xcprivacy', '<false/>', '<true/>')],
  [
    'collects data',
    planting(
      'async-storage/apple/PrivacyInfo.xcprivacy',
      /(CollectedDataTypes<\/key>\s*)<array\/>/,
      '$1<array><string>Purchases</string></array>',
    ),
  ],
])('a planted fault is caught: %s', (leak, read) => {
  expect(iosLeaks(read)).toEqual([leak]);
});
