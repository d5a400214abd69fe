#!/bin/bash
# The "Bundle React Native code and images" build phase.
set -e

if [[ "$CONFIGURATION" == "Debug" ]]; then
  # A debug build for a device embeds a bundle, which it loads while Metro is unreachable.
  export ENTRY_FILE="$SRCROOT/../../dev/phone/index.js"
else
  "$NODE_BINARY" "$SRCROOT/../scripts/validateReleaseSettings.js"
fi

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
