#!/bin/sh
# The first build phase: refuses a release that would talk plain HTTP.

[ "$CONFIGURATION" = Debug ] && exit 0

if ! printf '%s\n' "$SHIFTLINE_SERVER_URL" | grep -Eq '^https://[^/[:space:]]+/?$'; then
  echo 'error: A release needs SHIFTLINE_SERVER_URL, in the form https://shuttle.example.com. In an xcconfig file, write https:/$()/shuttle.example.com' >&2
  exit 1
fi
