#!/usr/bin/env bash
# Renders assets/icon/*.svg into both native projects. Requires rsvg-convert
# and ImageMagick. The output is committed.
set -euo pipefail
cd "$(dirname "$0")/../.."

readonly FOREST='#415D43'
readonly ANDROID_RESOURCES=android/app/src/main/res
readonly IOS_ASSETS=ios/Gateworth/Images.xcassets

# Centres the SVG, at mark_percent of the width, on a canvas of `size` pixels.
render_icon() {
  local svg_name=$1 size=$2 mark_percent=$3 background=$4 output_path=$5
  local center=$((size / 2)) format=PNG32 canvas
  case $background in
    none) canvas=(xc:none) ;;
    circle) canvas=(xc:none -fill "$FOREST" -draw "circle $center,$center $center,2") ;;
    # The App Store rejects an icon that has an alpha channel.
    square) canvas=("xc:$FOREST") format=PNG24 ;;
  esac
  mkdir -p "$(dirname "$output_path")"
  rsvg-convert --width $((size * mark_percent / 100)) "assets/icon/$svg_name.svg" |
    convert -size "${size}x$size" "${canvas[@]}" png:- -gravity center -composite \
      -strip "$format:$output_path"
}

for density_and_dpi in mdpi:160 hdpi:240 xhdpi:320 xxhdpi:480 xxxhdpi:640; do
  dpi=${density_and_dpi#*:}
  mipmap=$ANDROID_RESOURCES/mipmap-${density_and_dpi%:*}
  drawable=$ANDROID_RESOURCES/drawable-${density_and_dpi%:*}
  render_icon mark $((48 * dpi / 160)) 72 circle "$mipmap/ic_launcher.png"
  render_icon mark $((108 * dpi / 160)) 50 none "$mipmap/ic_launcher_foreground.png"
  render_icon mark-monochrome $((108 * dpi / 160)) 46 none "$mipmap/ic_launcher_monochrome.png"
  render_icon mark-monochrome $((24 * dpi / 160)) 92 none "$drawable/ic_notification.png"
  render_icon mark $((120 * dpi / 160)) 100 none "$drawable/launch_mark.png"
done

# Xcode derives every other iPhone and iPad size from this one.
render_icon mark 1024 76 square "$IOS_ASSETS/AppIcon.appiconset/AppIcon.png"
for scale in 2 3; do
  render_icon mark $((120 * scale)) 100 none "$IOS_ASSETS/LaunchMark.imageset/LaunchMark@${scale}x.png"
done
