#!/usr/bin/env bash
# Runs the given checker over MEDIA_DIR, on the system's FFmpeg and on FFmpeg 9 side by side.
# The checker looks at pictures through ImageMagick, and Debian 12's (6.9.11) takes every HEIC for opaque, so both
# FFmpeg 9 and ImageMagick 7 come from conda-forge. Where they can't, this says what it leaves out.
set -euo pipefail
checker=$1

if ! command -v micromamba >/dev/null || [ "$(uname -m)" != x86_64 ]; then
  echo 'NOT CHECKED, for lack of micromamba on x86-64: FFmpeg 9'
  files=()
  for file in "$MEDIA_DIR"/*/*; do
    if [[ $file == *.heic && $(heif-info "$file") == *'alpha channel: yes'* ]]; then
      echo "NOT CHECKED, for lack of ImageMagick 7: $file"
    else
      files+=("${file#"$MEDIA_DIR"/}")
    fi
  done
  exec node "$checker" "${files[@]}"
fi

tools=$(mktemp -d)
trap 'rm -rf "$tools"' EXIT
micromamba create -q -y -p "$tools/ffmpeg" -c conda-forge ffmpeg=9
micromamba create -q -y -p "$tools/imagemagick" -c conda-forge imagemagick=7

# Only this one program goes on the PATH, so that the other judges stay the system's.
mkdir "$tools/bin"
ln -s "$tools/imagemagick/bin/convert" "$tools/bin/"
export PATH=$tools/bin:$PATH

check() { ENGINE_PATH=$2 node "$checker" | sed "s/^/$1: /"; }

check 'FFmpeg 9' "$tools/ffmpeg/bin" &
status=0
check 'System FFmpeg' '' || status=1
wait $! || status=1
exit $status
