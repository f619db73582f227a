#!/bin/sh
# Xcode build phase: fails a release build unless each URL that app.json requires
# is a remote https URL. android/app/build.gradle applies the same rule.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

for key in serverUrl privacyPolicyUrl; do
  url=$("$NODE_BINARY" --print 'require(process.argv[1])[process.argv[2]]' "$SRCROOT/../app.json" "$key")

  case $url in
    https://localhost* | https://127.* | https://10.0.2.2* | *[[:space:]]*) ;;
    https://[[:lower:][:digit:]]*) continue ;;
  esac

  echo "error: $key in app.json must be a non-loopback https URL; got '$url'." >&2
  exit 1
done
