#!/bin/bash
# Xcode's first build phase: stops a release whose settings are missing.
set -e
[[ "$CONFIGURATION" == Release ]] || exit 0

if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

# printenv sees only what is exported, as the bundler will.
if [[ "$(printenv RIGSEAT_SERVER_URL)" != https://* ]]; then
  echo "error: Export RIGSEAT_SERVER_URL, the server's https:// address, in ios/.xcode.env.local."
  exit 1
fi

if [[ ! -f "$SRCROOT/GoogleService-Info.plist" ]]; then
  echo "error: A release needs ios/GoogleService-Info.plist."
  exit 1
fi
