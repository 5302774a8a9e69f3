import { DOMParser, type Element } from '@xmldom/xmldom';
import { difference } from 'es-toolkit/array';
import { globSync } from 'fast-glob';
import { linkedFiles, type ReadFile } from './projectFiles';

const PERMISSIONS = ['android.permission.CAMERA'];
/** Only Gradle sees their manifests: check a release before changing this list. */
const MAVEN_LIBRARIES = [
  'com.facebook.react:react-android',
  'com.facebook.react:hermes-android',
  'androidx.core:core-splashscreen:1.0.1',
  // From 1.29 it sends telemetry.
  'com.microsoft.onnxruntime:onnxruntime-android:1.28.0',
  'cz.adaptech.tesseract4android:tesseract4android:4.9.0',
];
const BACKUP_DOMAINS = [
  'external',
  ...['root', 'file', 'database', 'sharedpref'].flatMap(domain => [
    domain,
    `device_${domain}`,
  ]),
];

const MAIN = 'android/app/src/main/AndroidManifest.xml';
const RELEASE = 'android/app/src/release/AndroidManifest.xml';
const RULES = 'android/app/src/main/res/xml/data_extraction_rules.xml';
const MANIFESTS = [
  MAIN,
  RELEASE,
  ...linkedFiles('**/src/{main,release}/AndroidManifest*.xml'),
];

const parse = (xml: string) =>
  new DOMParser().parseFromString(xml, 'text/xml').documentElement!;
const within = (parents: Element[], ...tags: string[]) =>
  parents.flatMap(parent =>
    tags.flatMap(tag => Array.from(parent.getElementsByTagName(tag))),
  );
const nameOf = (element: Element) => element.getAttribute('android:name');

function manifestLeaks(read: ReadFile) {
  const manifests = MANIFESTS.map(path => parse(read(path)));
  const asked = within(manifests, 'uses-permission', 'uses-permission-sdk-23');
  const removed = within([parse(read(RELEASE))], 'uses-permission').filter(
    permission => permission.getAttribute('tools:node') === 'remove',
  );
  return [
    ...difference(asked.map(nameOf), [
      ...PERMISSIONS,
      ...removed.map(nameOf),
    ]).map(name => `asks for ${name}`),
    ...within(manifests, 'provider', 'receiver', 'service').map(
      part => `runs ${nameOf(part)}`,
    ),
  ];
}

function backupLeaks(read: ReadFile) {
  const [application] = within([parse(read(MAIN))], 'application');
  const settings = Object.entries({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  })
    .filter(
      ([name, value]) => application.getAttribute(`android:${name}`) !== value,
    )
    .map(([name, value]) => `${name} is not ${value}`);
  const domains = ['cloud-backup', 'device-transfer'].flatMap(way => {
    const rules = within(within([parse(read(RULES))], way), 'exclude');
    const excluded = rules
      .filter(rule => rule.getAttribute('path') === '.')
      .map(rule => rule.getAttribute('domain'));
    return difference(BACKUP_DOMAINS, excluded).map(
      domain => `${way} copies ${domain}`,
    );
  });
  return [...settings, ...domains];
}

function gradleLeaks(read: ReadFile) {
  const gradle = globSync('android/app/*.gradle').map(read).join('\n');
  const libraries = gradle.match(/(?<=["'])\w+(\.[\w-]+)+:[^"']+/g) ?? [];
  return [
    ...difference(libraries, MAVEN_LIBRARIES).map(name => `links ${name}`),
    ...(/signingConfig.*debug/.test(gradle)
      ? ['signs with the debug key']
      : []),
  ];
}

/** Each way in which an Android release would step outside the allow-lists. */
export function androidLeaks(read: ReadFile): string[] {
  return [...manifestLeaks(read), ...backupLeaks(read), ...gradleLeaks(read)];
}
