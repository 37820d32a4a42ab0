#!/bin/sh
# Xcode runs this before it compiles.
set -e
[ "$CONFIGURATION" = Release ] || exit 0

case "$(plutil -extract apiUrl raw -o - "$SRCROOT/../app.json")" in
  https://*) ;;
  *)
    echo "error: A release needs an https:// apiUrl in app.json."
    exit 1
    ;;
esac
