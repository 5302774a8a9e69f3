import { unshippable } from '../../dev/checks/unshippable';

const SHIPPED = [
  'index.js',
  'services/photos/photoFiles.ts',
  'node_modules/react-native/index.js',
  'node_modules/react-native/src/private/devsupport/dev/menu.js',
  'node_modules/@babel/runtime/helpers/extends.js',
];

test('the app and its dependencies may be in a bundle', () => {
  expect(unshippable(SHIPPED)).toEqual([]);
});

test.each([
  'dev/icons/drawing.ts',
  'test/phone/fakePhone.ts',
  'domain/money.test.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/tesseract.js/src/index.js',
  'node_modules/zustand/node_modules/onnxruntime-web/index.js',
])('a bundle with %s is refused', planted => {
  expect(unshippable([...SHIPPED, planted])).toEqual([planted]);
});
