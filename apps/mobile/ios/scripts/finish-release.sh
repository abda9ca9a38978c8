#!/bin/bash
# Xcode's last build phase: does what a release needs and a debug build must go without.
set -e
[[ "$CONFIGURATION" == Release ]] || exit 0

# Only debug builds talk plain HTTP, to Metro and the dev server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"

firebase_file="$SRCROOT/GoogleService-Info.plist"
cp "$firebase_file" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"

# Uploads the symbols that make Crashlytics' stack traces readable.
"$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$firebase_file"
