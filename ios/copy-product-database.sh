#!/bin/sh
# An Xcode build phase. A debug build runs without the database; a release build fails.
set -eu

source_path="$SRCROOT/../build/products/products.sqlite"
if [ -f "$source_path" ]; then
  cp "$source_path" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
elif [ "$CONFIGURATION" = Debug ]; then
  echo 'warning: build/products/products.sqlite is missing, so no product can be found. Run "npm run products:build".'
else
  echo 'error: A release build requires build/products/products.sqlite. Run "npm run products:build".' >&2
  exit 1
fi
