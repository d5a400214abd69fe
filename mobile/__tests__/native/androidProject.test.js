import { XMLParser } from 'fast-xml-parser';
import { name as appName } from '../../app.json';
import { hasProjectFile, readProjectFile } from '../support/native/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

function parseXml(relativePath) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(readProjectFile(`${MAIN_DIRECTORY}/${relativePath}`));
}

function readKotlinClass(className) {
  return readProjectFile(`${MAIN_DIRECTORY}/java/ua/komora/app/${className}.kt`);
}

const { manifest } = parseXml('AndroidManifest.xml');
const appGradle = readProjectFile('android/app/build.gradle');
const mainActivity = readKotlinClass('MainActivity');

function parseApplicationResource(attribute) {
  return parseXml(`${manifest.application[attribute].replace('@', 'res/')}.xml`);
}

describe('Android manifest', () => {
  it('declares no permission but INTERNET', () => {
    expect(manifest['uses-permission']).toEqual({ 'android:name': 'android.permission.INTERNET' });
  });

  it('accepts no intent but the launcher', () => {
    expect(manifest.application.activity['intent-filter']).toEqual({
      action: { 'android:name': 'android.intent.action.MAIN' },
      category: { 'android:name': 'android.intent.category.LAUNCHER' },
    });
  });

  it('disables backup', () => {
    expect(manifest.application['android:allowBackup']).toBe('false');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', section => {
    const rules = parseApplicationResource('android:dataExtractionRules')['data-extraction-rules'];

    const excludedDomains = rules[section].exclude.map(({ domain }) => domain);

    expect(excludedDomains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  it('allows only TLS with system certificate authorities', () => {
    const resource = parseApplicationResource('android:networkSecurityConfig');

    expect(resource['network-security-config']).toEqual({
      'base-config': {
        cleartextTrafficPermitted: 'false',
        'trust-anchors': { certificates: { src: 'system' } },
      },
    });
  });
});

describe('Android release build', () => {
  const [, releaseBlock] = appGradle.match(/buildTypes \{\s*release \{([^}]*)\}/);

  it.each(['signingConfig signingConfigs.release', 'debuggable false', 'minifyEnabled true'])(
    'sets %s',
    setting => {
      expect(releaseBlock).toContain(setting);
    },
  );

  it('validates the settings before bundling', () => {
    expect(appGradle).toMatch(/ReleaseJsAndAssets"\) \{\s*task.dependsOn\(validateReleaseSettings/);
  });

  it('requires Android 7, the first version with a network security configuration', () => {
    expect(readProjectFile('android/build.gradle')).toContain('minSdkVersion = 24');
  });

  it('refers only to paths that exist in the workspace', () => {
    const paths = [...appGradle.matchAll(/file\("(.+?)"\)/g)].map(match => match[1]);

    expect(paths.filter(path => !hasProjectFile(`android/app/${path}`))).toEqual([]);
  });

  it('ships the notification icon', () => {
    expect(hasProjectFile(`${MAIN_DIRECTORY}/res/drawable/ic_notification.xml`)).toBe(true);
  });
});

describe('MainActivity', () => {
  it('hides the window from the app switcher', () => {
    expect(mainActivity).toContain('addFlags(WindowManager.LayoutParams.FLAG_SECURE)');
  });

  it('starts the component that app.json names', () => {
    expect(mainActivity).toContain(`getMainComponentName(): String = "${appName}"`);
  });
});

describe.each([
  ['ElapsedClock', 'getElapsedMs'],
  ['PasscodePrompt', 'confirmPasscode'],
])('native module %s', (moduleName, methodName) => {
  const source = readKotlinClass(`${moduleName}Module`);

  it('has the name that JavaScript looks up', () => {
    expect(source).toContain(`const val NAME = "${moduleName}"`);
  });

  it(`exports ${methodName}`, () => {
    expect(source).toMatch(new RegExp(`@ReactMethod.*\\s+fun ${methodName}\\(`));
  });

  it('is listed in the package', () => {
    expect(readKotlinClass('KomoraPackage')).toContain(`describeModule(${moduleName}Module.NAME`);
  });
});
