#!/bin/sh
# Cuts Noto Sans JP Bold down to Latin, kana, punctuation and the 2,965 common kanji (JIS level 1).
# Any other character falls back on the system font. Needs fonttools and brotli from PyPI.
# Usage: subset.sh NotoSansJP-Bold.ttf
set -eu
here=$(dirname "$0")
jis=$(python3 -c "
rows = [1, 3, 4, 5, *range(16, 48)]
codes = (bytes([160 + row, 160 + cell]) for row in rows for cell in range(1, 95))
print(''.join(code.decode('euc_jp', 'ignore') for code in codes))")
cut() {
  pyftsubset "$@" --text="$jis" --unicodes=20-7e,a0-ff,2013,2014,2022,202f,ff5e \
    --layout-features=kern --no-hinting --name-IDs='*'
}
cut "$1" --output-file="$here/NotoSansJP-Bold.ttf"
cut "$1" --output-file="$here/NotoSansJP-Bold.woff2" --flavor=woff2
