import { ESLint } from 'eslint';

const eslint = new ESLint();

const VIOLATIONS = [
  ['fetch(address);', 'no-restricted-globals'],
  ['new XMLHttpRequest();', 'no-restricted-globals'],
  ['new WebSocket(address);', 'no-restricted-globals'],
  ['globalThis.fetch(address);', 'no-restricted-globals'],
  ['Linking.openURL(address);', 'no-restricted-properties'],
  ["show({ uri: 'https://example.com/a.png' });", 'no-restricted-syntax'],
  ["import { Share } from 'react-native';", 'no-restricted-imports'],
  [
    "import { uploadFiles } from '@dr.pogodin/react-native-fs';",
    'no-restricted-imports',
  ],
  [
    "import * as files from '@dr.pogodin/react-native-fs';",
    'no-restricted-imports',
  ],
  [
    "import 'react-native/Libraries/Network/fetch';",
    '@react-native/no-deep-imports',
  ],
  ['console.log(price);', 'no-console'],
  ["import 'ROOT/dev/icons/drawing';", 'import/no-restricted-paths'],
  ["require('ROOT/test/phone/fakePhone');", 'import/no-restricted-paths'],
];

describe.each([
  ['index.js', '.'],
  ['domain/planted.ts', '..'],
  ['screens/planted.tsx', '..'],
  ['services/planted.ts', '..'],
])('in %s, lint refuses', (filePath, root) => {
  test.each(VIOLATIONS)('%s', async (code, rule) => {
    const [{ messages }] = await eslint.lintText(code.replace('ROOT', root), {
      filePath,
    });
    expect(messages.map(({ ruleId }) => ruleId)).toContain(rule);
  });
});
