// Generates the native projects with and without Firebase, and checks their permissions and
// plugins. It works on a temporary copy, since prebuild rewrites package.json, android/ and ios/.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

type TextsByFile = Record<string, string[]>;

const PROJECT_INPUTS = ['app', 'app.config.ts', 'assets', 'package.json', 'react-native.config.js'];
const MAPS_KEY = 'placeholder-maps-key';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Daymark/Info.plist';

const REQUIRED_TEXTS: TextsByFile = {
  [MANIFEST]: [
    'android.permission.ACCESS_FINE_LOCATION"/>',
    'android.permission.ACCESS_BACKGROUND_LOCATION"/>',
    'android.permission.FOREGROUND_SERVICE"/>',
    'android.permission.FOREGROUND_SERVICE_LOCATION"/>',
    'android.permission.RECEIVE_BOOT_COMPLETED"/>',
    'android:allowBackup="false"',
    'android:name="isMonitoringTool" android:value="enterprise_management"',
    'android:scheme="daymark"',
    MAPS_KEY,
  ],
  [INFO_PLIST]: [
    'NSLocationWhenInUseUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    '<string>location</string>',
    '<string>daymark</string>',
  ],
  'ios/Daymark/Daymark.entitlements': ['aps-environment'],
};

const FORBIDDEN_TEXTS: TextsByFile = {
  [MANIFEST]: ['android.permission.RECORD_AUDIO"/>', 'android.permission.SYSTEM_ALERT_WINDOW"/>'],
  [INFO_PLIST]: [
    'NSFaceIDUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
    // The start of every plugin's default permission text.
    'Allow $(PRODUCT_NAME)',
  ],
};

const FIREBASE_TEXTS: TextsByFile = {
  'android/app/build.gradle': ['com.google.gms.google-services', 'com.google.firebase.crashlytics'],
  'ios/Daymark/AppDelegate.swift': ['FirebaseApp.configure()'],
  'ios/Podfile.properties.json': ['"ios.useFrameworks": "static"'],
};

function checkTexts(directory: string, textsByFile: TextsByFile, isExpected: boolean) {
  for (const [file, texts] of Object.entries(textsByFile)) {
    const content = readFileSync(path.join(directory, file), 'utf8');
    for (const text of texts) {
      const message = `${file} ${isExpected ? 'lacks' : 'contains'} ${text}`;
      assert.equal(content.includes(text), isExpected, message);
    }
  }
}

function runPrebuild(directory: string, hasFirebase: boolean) {
  for (const input of PROJECT_INPUTS) {
    cpSync(input, path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  writeFileSync(path.join(directory, 'firebase-android.json'), '{}');
  writeFileSync(path.join(directory, 'firebase-ios.plist'), '<plist version="1.0"><dict/></plist>');
  execFileSync('expo', ['prebuild', '--no-install'], {
    cwd: directory,
    env: {
      ...process.env,
      GOOGLE_MAPS_API_KEY: MAPS_KEY,
      GOOGLE_SERVICES_JSON: hasFirebase ? './firebase-android.json' : undefined,
      GOOGLE_SERVICE_INFO_PLIST: hasFirebase ? './firebase-ios.plist' : undefined,
    },
    stdio: 'inherit',
  });
}

for (const hasFirebase of [false, true]) {
  const directory = mkdtempSync(path.join(tmpdir(), 'daymark-prebuild-'));
  try {
    runPrebuild(directory, hasFirebase);
    checkTexts(directory, REQUIRED_TEXTS, true);
    checkTexts(directory, FORBIDDEN_TEXTS, false);
    checkTexts(directory, FIREBASE_TEXTS, hasFirebase);
    console.log(`Prebuild ${hasFirebase ? 'with' : 'without'} Firebase: as expected`);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
