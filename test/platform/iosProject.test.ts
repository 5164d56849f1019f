import fs from 'node:fs';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { listFiles, readText, ROOT } from './support/files';

const { objects } = parse(readText('ios/Cupola.xcodeproj/project.pbxproj'));
const info = plist.parse(readText('ios/Cupola/Info.plist'));

/** Returns the files of the app target's build phase of type `phaseType`, relative to the repository. */
function listPhaseFiles(phaseType) {
    const target = Object.values(objects).find(({ isa }) => isa === 'PBXNativeTarget');
    const phase = target.buildPhases.map((id) => objects[id]).find(({ isa }) => isa === phaseType);
    return phase.files.map((id) => path.join('ios', objects[objects[id].fileRef].path)).sort();
}

const resources = listPhaseFiles('PBXResourcesBuildPhase');
const fontFiles = resources.filter((file) => file.endsWith('.ttf'));

test('the target compiles every Swift file', () => {
    expect(listPhaseFiles('PBXSourcesBuildPhase')).toEqual(listFiles('ios/Cupola', /\.swift$/));
});

test('the pod compiles every file of native/ios and native/kernels', () => {
    const sourceLine = readText('native/CupolaNative.podspec').match(/spec\.source_files = .*/)[0];
    const podFiles = [...sourceLine.matchAll(/'(\w+)\/\*\.\{(.+?)\}'/g)]
        .flatMap(([, directory, extensions]) => listFiles(`native/${directory}`, new RegExp(`^[^/]+\\.(${extensions.replaceAll(',', '|')})$`)));

    expect(podFiles).toEqual(listFiles('native', /\.(h|c|cpp|m|mm|swift)$/));
});

test('the Podfile installs the pod', () => {
    expect(readText('ios/Podfile')).toContain("pod 'CupolaNative', path: '../native'");
});

test('every resource of the target exists', () => {
    expect(resources.filter((file) => !fs.existsSync(path.join(ROOT, file)))).toEqual([]);
});

test('Info.plist registers every bundled font', () => {
    expect(info.UIAppFonts).toEqual(fontFiles.map((file) => path.basename(file)));
});

test.each(readText('src/components/theme.ts').match(/Inter-\w+/g))('a bundled font has the PostScript name %s', (family) => {
    const utf16BigEndianName = Buffer.from(family, 'utf16le').swap16();

    expect(fontFiles.filter((file) => fs.readFileSync(path.join(ROOT, file)).includes(utf16BigEndianName))).toHaveLength(1);
});

test('Info.plist declares the service type and explains the permission', () => {
    expect(info).toMatchObject({ NSBonjourServices: ['_cupola._tcp'], NSLocalNetworkUsageDescription: expect.stringContaining('Cupola') });
});

test('Info.plist asks for no other permission', () => {
    expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual(['NSLocalNetworkUsageDescription']);
});

test('the app supports split view, which needs all four orientations', () => {
    expect(new Set(info.UISupportedInterfaceOrientations).size).toBe(4);
    expect(info.UIRequiresFullScreen).toBeUndefined();
});

test('the launch screen\'s assets are in the catalogue', () => {
    const { UIColorName, UIImageName } = info.UILaunchScreen;

    expect(fs.readdirSync(path.join(ROOT, 'ios/Cupola/Images.xcassets')))
        .toEqual(expect.arrayContaining([`${UIColorName}.colorset`, `${UIImageName}.imageset`]));
});

test('the icon is 1024 pixels square with no alpha channel, as the App Store requires', () => {
    const png = fs.readFileSync(path.join(ROOT, 'ios/Cupola/Images.xcassets/AppIcon.appiconset/AppIcon.png'));
    const opaqueRgbColourType = 2;

    expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([1024, 1024, opaqueRgbColourType]);
});

test('the bundled privacy manifest collects nothing', () => {
    const manifest = plist.parse(readText(resources.find((file) => file.endsWith('.xcprivacy'))));

    expect(manifest).toMatchObject({ NSPrivacyCollectedDataTypes: [], NSPrivacyTracking: false });
});
