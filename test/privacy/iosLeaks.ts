import { difference } from 'es-toolkit/array';
import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { parse, type PlistObject } from 'plist';
import { linkedFiles, type ReadFile } from './projectFiles';

/** Besides the `CFBundle` keys, which name the app. */
const INFO_KEYS = [
  'CADisableMinimumFrameDurationOnPhone',
  'ITSAppUsesNonExemptEncryption',
  'LSRequiresIPhoneOS',
  'NSAppTransportSecurity',
  'NSCameraUsageDescription',
  // Never shown. The App Store wants it because react-native-fs links Photos.
  'NSPhotoLibraryUsageDescription',
  // `pod install` adds this one.
  'RCTNewArchEnabled',
  'UIAppFonts',
  'UIApplicationSceneManifest',
  'UILaunchScreen',
  'UIRequiredDeviceCapabilities',
  'UISupportedInterfaceOrientations',
  'UIViewControllerBasedStatusBarAppearance',
];
/** Enough for a debug build to reach Metro. */
const TRANSPORT = {
  NSAllowsArbitraryLoads: false,
  NSAllowsLocalNetworking: true,
};
const PRIVACY_MANIFESTS = [
  'ios/Jamraka/PrivacyInfo.xcprivacy',
  ...linkedFiles('**/*.xcprivacy'),
];

/** Each way in which an iOS release would step outside the allow-lists. */
export function iosLeaks(read: ReadFile): string[] {
  const plist = (path: string) => parse(read(path)) as PlistObject;
  const info = plist('ios/Jamraka/Info.plist');
  const manifests = PRIVACY_MANIFESTS.map(plist);
  const project = read('ios/Jamraka.xcodeproj/project.pbxproj');

  const keys = Object.keys(info).filter(key => !key.startsWith('CFBundle'));
  const faults = {
    'loosens transport security': !isEqual(
      info.NSAppTransportSecurity,
      TRANSPORT,
    ),
    'has entitlements': project.includes('CODE_SIGN_ENTITLEMENTS'),
    tracks: manifests.some(manifest => manifest.NSPrivacyTracking),
    'collects data': manifests.some(
      manifest => !isEqual(manifest.NSPrivacyCollectedDataTypes ?? [], []),
    ),
  };
  return [
    ...difference(keys, INFO_KEYS).map(key => `declares ${key}`),
    ...Object.keys(pickBy(faults, Boolean)),
  ];
}
