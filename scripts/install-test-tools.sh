#!/usr/bin/env bash
# Installs whichever of the tools that the tests use are missing, with apt-get or Homebrew.
set -euo pipefail

apt_packages=()
brew_packages=()
need() { # apt package, Homebrew package, then a command that succeeds when the tool is there
  local apt=$1 brew=$2
  shift 2
  "$@" >/dev/null 2>&1 || { apt_packages+=("$apt") && brew_packages+=("$brew"); }
}
has_imagemagick() { convert -version | grep ImageMagick && command -v identify; }

need ffmpeg ffmpeg command -v ffprobe
need libimage-exiftool-perl exiftool command -v exiftool
need libheif-examples libheif command -v heif-enc
need imagemagick imagemagick has_imagemagick
need chromium-headless-shell google-chrome node "$(dirname "$0")/../e2e/find-browser.js"
[ ${#apt_packages[@]} -gt 0 ] || exit 0

if command -v apt-get >/dev/null; then
  as_root=(env DEBIAN_FRONTEND=noninteractive)
  [ "$(id -u)" = 0 ] || as_root=(sudo "${as_root[@]}")
  "${as_root[@]}" apt-get update -qq
  "${as_root[@]}" apt-get install -y -qq "${apt_packages[@]}"
elif command -v brew >/dev/null; then
  brew install "${brew_packages[@]}"
else
  echo "Install these, then run the tests again: ${apt_packages[*]}" >&2
  exit 1
fi
