import { createFakePhone } from '../../test/phone/fakePhone';

test('a file can be read in a later launch, until it is removed', async () => {
  const phone = createFakePhone();
  await phone.launch().recoveryFolder.write('index.json', 'ข้าวหอมมะลิ');
  phone.moveAppFolder();

  const { recoveryFolder } = phone.launch();
  expect(await recoveryFolder.list()).toEqual(['index.json']);
  expect(await recoveryFolder.read('index.json')).toBe('ข้าวหอมมะลิ');
  await recoveryFolder.remove('index.json');
  expect(await recoveryFolder.list()).toEqual([]);
});

test('a path is refused as a name', async () => {
  const phone = createFakePhone();
  await expect(
    phone.launch().recoveryFolder.write('../photos/a.jpg', ''),
  ).rejects.toThrow('plain file name');
  expect(phone.files.size).toBe(0);
});
