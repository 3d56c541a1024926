#!/usr/bin/env bash
# Checks what can be checked of the phone apps without their SDKs: that both Hermes bundles
# compile, and that the native projects are generated with the right settings.
set -euo pipefail
cd "$(dirname "$0")/../app"
export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 CI=1 SERVER_URL=https://school.example.org

for kept in android ios; do
  if [ -e "$kept" ]; then
    echo "app/$kept exists, and this check would replace it. Move it away first." >&2
    exit 1
  fi
done
trap 'rm -rf android ios dist' EXIT

# Hermes's compiler is not published for Linux on Arm.
bytecode=$([ "$(uname -sm)" != "Linux aarch64" ] || echo --no-bytecode)
npx expo export --platform ios --platform android $bytecode >/dev/null
ls dist/_expo/static/js/{ios,android}/*

# Prebuild adds scripts of its own to package.json.
manifest=$(cat package.json)
trap 'rm -rf android ios dist; printf "%s\n" "$manifest" >package.json' EXIT
npx expo prebuild --no-install
grep -q 'android:scheme="sundayschool"' android/app/src/main/AndroidManifest.xml
grep -q 'android:allowBackup="false"' android/app/src/main/AndroidManifest.xml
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
