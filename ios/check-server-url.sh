#!/bin/sh
# Xcode build phase: fails a release build whose serverUrl is not a remote https
# URL. android/app/build.gradle applies the same rule.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

server_url=$("$NODE_BINARY" --print 'require(process.argv[1]).serverUrl' "$SRCROOT/../app.json")

case $server_url in
  https://localhost* | https://127.* | https://10.0.2.2*) ;;
  https://[[:lower:][:digit:]]*) exit 0 ;;
esac

echo "error: serverUrl in app.json must be a non-loopback https URL; got '$server_url'." >&2
exit 1
