#!/bin/sh
# Draws the app's icons with ImageMagick: a play symbol pressed from two corners, on the theme's accent.
set -eu
cd "$(dirname "$0")"

ACCENT='#006E78'
MARK='stroke white stroke-width 56 stroke-linecap round stroke-linejoin round
  fill white polygon 456,412 456,612 626,512
  fill none
  polyline 222,802 336,688  polyline 196,688 336,688 336,828
  polyline 802,222 688,336  polyline 688,196 688,336 828,336'

convert -size 1024x1024 "xc:$ACCENT" -draw "$MARK" -strip PNG24:icon.png
# Android masks all but the middle of an adaptive icon.
convert -size 1024x1024 xc:none -draw "$MARK" -resize 64% -background none -gravity center -extent 1024x1024 \
  -strip PNG32:adaptive-icon.png
convert -size 1024x1024 xc:none -fill "$ACCENT" -draw 'roundrectangle 0,0 1023,1023 230,230' -draw "$MARK" \
  -resize 50% -strip PNG32:logo.png
