#!/bin/sh
# An Xcode build phase: checks the server's address and allows plain HTTP in Debug only.
set -eu

require() {
  grep -Eqs "^SERVER_URL=[\"']?$1" "$SRCROOT/../.env.phone" || { echo "error: $2"; exit 1; }
}

# Without its own file react-native-config would build .env, the server's secrets, into the app.
require 'https?://' 'Copy .env.phone.example to .env.phone and set SERVER_URL.'

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  require 'https://' 'A release needs an https SERVER_URL in .env.phone.'
fi
