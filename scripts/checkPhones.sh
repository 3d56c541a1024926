#!/usr/bin/env bash
# Checks what can be checked of the phone apps without their SDKs: that both Hermes bundles
# compile, and that the native projects are generated with the right settings.
set -euo pipefail
cd "$(dirname "$0")/../app"
export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 CI=1
unset SERVER_URL APP_ID PHONE_TRIAL EXPO_NO_DOTENV

for kept in android ios .env.local; do
  if [ -e "$kept" ]; then
    echo "app/$kept exists, and this check would replace it. Move it away first." >&2
    exit 1
  fi
done
trap 'rm -rf android ios dist .env.local' EXIT

# Expo loads .env.local as it does .env, and before it, so the developer's own file stays untouched.
settings() { printf 'SERVER_URL=%s\nAPP_ID=org.example.checked\n' "$1" >.env.local; }
# Prints the preset that a native build gets, by the script that Gradle and Xcode run.
preset() {
  mkdir -p dist
  node ../node_modules/expo-constants/scripts/getAppConfig.js "$PWD" dist >/dev/null &&
    node -p "JSON.parse(fs.readFileSync('dist/app.config')).extra.serverUrl ?? 'none'"
}
settings ''
[ "$(preset)" = none ]
for bad in http://school.example.org https://school.example.org/app school.example.org; do
  settings $bad
  grep -q 'SERVER_URL must be' <<<"$(preset 2>&1)"
done
# The web build and `npm run phone` take nothing from the file, not even its mistake.
npx tsx -e "
  import { execFileSync } from 'node:child_process';
  import { EXPO_CLI, EXPO_ENV } from '../scripts/expo';
  const config = execFileSync(process.execPath, [EXPO_CLI, 'config', '--json'], { env: EXPO_ENV });
  if (/school\.example|example\.checked/.test(config.toString())) throw new Error('app/.env leaks');"
settings https://school.example.org/
[ "$(preset)" = https://school.example.org ]

# Hermes's compiler is not published for Linux on Arm.
bytecode=$([ "$(uname -sm)" != "Linux aarch64" ] || echo --no-bytecode)
npx expo export --platform ios --platform android $bytecode >/dev/null
ls dist/_expo/static/js/{ios,android}/*

# Prebuild adds scripts of its own to package.json.
manifest=$(cat package.json)
trap 'rm -rf android ios dist .env.local; printf "%s\n" "$manifest" >package.json' EXIT
npx expo prebuild --no-install
grep -q 'android:scheme="sundayschool"' android/app/src/main/AndroidManifest.xml
grep -q 'android:allowBackup="false"' android/app/src/main/AndroidManifest.xml
grep -q 'default_notification_channel_id" android:value="announcements"' android/app/src/main/AndroidManifest.xml
grep -q "applicationId 'org.example.checked'" android/app/build.gradle
grep -q '<string>sundayschool</string>' ios/*/Info.plist

# Without Firebase's config files, its native code must stay out of the build.
for platform in android ios; do
  linked=$(npx expo-modules-autolinking react-native-config --platform $platform --json)
  grep -q react-native-svg <<<"$linked"
  if [ "$(node -p "!require('./firebase-files').$platform")" = true ] && grep -q react-native-firebase <<<"$linked"; then
    echo "Firebase is linked into the $platform app without its config file." >&2
    exit 1
  fi
done
