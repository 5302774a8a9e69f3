import { androidLeaks } from './androidLeaks';
import { planting, readAsIs } from './projectFiles';

const MAIN = 'app/src/main/AndroidManifest.xml';
const LIBRARY = 'react-native-fs/android/src/main/AndroidManifest.xml';

test('a release uses only the camera, with no backup and no debug key', () => {
  expect(androidLeaks(readAsIs)).toEqual([]);
});

test.each([
  [
    'asks for android.permission.RECORD_AUDIO',
    planting(MAIN, 'CAMERA', 'RECORD_AUDIO'),
  ],
  [
    'asks for android.permission.READ_CONTACTS',
    planting(LIBRARY, 'WRITE_EXTERNAL_STORAGE', 'READ_CONTACTS'),
  ],
  [
    'asks for android.permission.WRITE_EXTERNAL_STORAGE',
    planting('release/AndroidManifest.xml', /.*WRITE_EXTERNAL.*/, ''),
  ],
  [
    'runs .Telemetry',
    planting(
      LIBRARY,
      '</manifest>',
      '<provider android:name=".Telemetry" />$&',
    ),
  ],
  [
    'allowBackup is not false',
    planting(MAIN, 'android:allowBackup="false"', ''),
  ],
  [
    'cloud-backup copies database',
    planting('data_extraction_rules.xml', /.*"database".*/, ''),
  ],
  [
    'device-transfer copies file',
    planting('data_extraction_rules.xml', /device-transfer/g, 'other'),
  ],
  [
    'signs with the debug key',
    planting(
      'app/build.gradle',
      'findByName("release")',
      '$& ?: signingConfigs.debug',
    ),
  ],
  [
    'links com.microsoft.onnxruntime:onnxruntime-android:1.29.0',
    planting('recognition.gradle', ':1.28.0', ':1.29.0'),
  ],
])('a planted fault is caught: %s', (leak, read) => {
  expect(androidLeaks(read)).toContain(leak);
});
