import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';
import fonts from '../../assets/fonts.json';
import { version } from '../../package.json';

// Gradle reads the fonts and the version where they stand. Xcode holds copies.
const { objects } = parseXcodeProject(
  readFileSync('ios/Jamraka.xcodeproj/project.pbxproj', 'utf8'),
);
const info = parsePlist(readFileSync('ios/Jamraka/Info.plist', 'utf8'));

const filesIn = (phase: string) =>
  Object.values(objects)
    .find(({ isa }) => isa === `PBX${phase}BuildPhase`)
    .files.map(id => join('ios', objects[objects[id].fileRef].path));

test('every file that Xcode builds exists', () => {
  const files = [...filesIn('Sources'), ...filesIn('Resources')];
  expect(files).toContain('ios/Jamraka/VisionTextModule.mm');
  expect(files.filter(file => !existsSync(file))).toEqual([]);
});

test('every font is bundled and registered', () => {
  const files = Object.values(fonts).map(file => join('node_modules', file));
  expect(filesIn('Resources')).toEqual(expect.arrayContaining(files));
  // The icon font's own pod bundles it.
  expect(new Set(info.UIAppFonts)).toEqual(
    new Set([...files.map(file => basename(file)), 'MaterialDesignIcons.ttf']),
  );
});

test("the version is package.json's", () => {
  const versions = Object.values(objects).flatMap(
    ({ buildSettings }) => buildSettings?.MARKETING_VERSION ?? [],
  );
  expect(versions).toEqual([version, version]);
});
