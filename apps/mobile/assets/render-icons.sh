#!/usr/bin/env bash
# Renders the icon and splash images from mark.svg. Requires rsvg-convert (librsvg).
set -euo pipefail
cd "$(dirname "$0")"

# Usage: render_mark OUTPUT MARK_SIZE [OPTION...]. Centres the mark on a 1024 px square.
render_mark() {
    local offset=$(((1024 - $2) / 2))
    rsvg-convert mark.svg --output "$1" --page-width 1024 --page-height 1024 \
        --width "$2" --height "$2" --left "$offset" --top "$offset" "${@:3}"
}

render_mark icon.png 624 --background-color "#09090b"
# The mark's corners stay inside Android's circular safe zone of 626 px.
render_mark adaptive-icon.png 432
render_mark splash-icon.png 720
