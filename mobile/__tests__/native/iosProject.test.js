import plist from 'plist';
import { name as appName } from '../../app.json';
import { hasProjectFile, listProjectFiles, readProjectFile } from '../support/native/projectFiles';

function parsePlist(fileName) {
  return plist.parse(readProjectFile(`ios/Komora/${fileName}`));
}

const info = parsePlist('Info.plist');
const xcodeProject = readProjectFile('ios/Komora.xcodeproj/project.pbxproj');
const appDelegate = readProjectFile('ios/Komora/AppDelegate.swift');
const fontFileNames = listProjectFiles('assets/fonts').filter(name => name.endsWith('.ttf'));

describe('Info.plist', () => {
  it('allows cleartext only on the local network, for Metro', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('asks for no permission but Face ID', () => {
    const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSFaceIDUsageDescription']);
  });

  it.each(info.CFBundleLocalizations)('explains Face ID in %s', language => {
    expect(readProjectFile(`ios/Komora/${language}.lproj/InfoPlist.strings`)).toMatch(
      /^"NSFaceIDUsageDescription" = ".+";$/m,
    );
  });

  it('permits background fetch and no other background mode', () => {
    expect(info).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });

  it('registers the text fonts and the icon font', () => {
    expect(new Set(info.UIAppFonts)).toEqual(
      new Set([...fontFileNames, 'MaterialDesignIcons.ttf']),
    );
  });

  it('names SceneDelegate in the scene manifest', () => {
    const { UISceneConfigurations } = info.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });
});

describe('privacy manifest', () => {
  const privacyManifest = parsePlist('PrivacyInfo.xcprivacy');

  it('declares no tracking', () => {
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });

  it('declares crash data as not linked to the user', () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData',
        NSPrivacyCollectedDataTypeLinked: false,
      }),
    );
  });
});

describe('Xcode project', () => {
  const sourceFileNames = listProjectFiles('ios/Komora').filter(name => /\.(swift|m)$/.test(name));

  it.each(sourceFileNames)('compiles %s', fileName => {
    expect(xcodeProject).toContain(`/* ${fileName} in Sources */,`);
  });

  it.each([...fontFileNames, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])('ships %s', name => {
    expect(xcodeProject).toContain(`/* ${name} in Resources */,`);
  });

  it('refers only to files that exist', () => {
    const matches = xcodeProject.matchAll(/path = "?((?:Komora|\.\.)\/[^";]+)/g);
    const paths = [...matches].map(match => match[1]);

    expect(paths.filter(path => !hasProjectFile(`ios/${path}`))).toEqual([]);
  });

  it('has no entitlement but time-sensitive notifications', () => {
    expect(parsePlist('Komora.entitlements')).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('validates the settings in the script that bundles', () => {
    const [, scriptName] = xcodeProject.match(/\$SRCROOT\/([\w-]+\.sh)/);

    expect(readProjectFile(`ios/${scriptName}`)).toContain('scripts/validateReleaseSettings.js');
  });
});

describe('delegates', () => {
  it('disable the URL cache', () => {
    expect(appDelegate).toContain('URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0');
  });

  it('start the component that app.json names', () => {
    expect(appDelegate).toContain(`withModuleName: "${appName}"`);
  });

  it('cover the window when the scene resigns active', () => {
    expect(readProjectFile('ios/Komora/SceneDelegate.swift')).toMatch(
      /func sceneWillResignActive[^]*addSubview\(coverView\)[^]*func sceneDidBecomeActive/,
    );
  });
});
