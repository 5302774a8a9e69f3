import { readFileSync } from 'node:fs';
import { syntaxProblem } from './syntax';

test.each([
  ['android/app/src/main/java/app/jamraka/MainActivity.kt', ')'],
  ['android/app/src/main/AndroidManifest.xml', '</activity>'],
  ['ios/Jamraka/SceneDelegate.swift', '}'],
  ['ios/Jamraka/VisionTextModule.mm', ']'],
  ['ios/Jamraka/Info.plist', '<key>UIAppFonts</key>'],
  ['ios/Jamraka.xcodeproj/project.pbxproj', ');'],
  ['ios/Podfile', '  end'],
])('%s parses, but not without its first %s', async (path, text) => {
  const source = readFileSync(path, 'utf8');
  expect(await syntaxProblem(path, source)).toBeNull();
  expect(await syntaxProblem(path, source.replace(text, ''))).toContain(path);
});
