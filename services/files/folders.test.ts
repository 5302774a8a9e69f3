import { createFakePhone } from '../../test/phone/fakePhone';

const marks = protection => ({
  NSURLIsExcludedFromBackupKey: true,
  NSFileProtectionKey: `NSFileProtection${protection}`,
});

test('every folder with data is protected and kept out of backups', async () => {
  const phone = createFakePhone();
  await phone.launch().protectIosFolders();
  expect(Object.fromEntries(phone.folders)).toEqual({
    'Library/Application Support': marks(
      'CompleteUntilFirstUserAuthentication',
    ),
    'Documents/recovery': marks('CompleteUntilFirstUserAuthentication'),
    'Documents/photos': marks('Complete'),
    'Documents/scratch': marks('Complete'),
  });
});
