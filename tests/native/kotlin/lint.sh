#!/usr/bin/env bash
# Checks the syntax and style of every Kotlin file. Needs `ktlint` on PATH, and passes its arguments,
# such as --format. Parsing resolves no imports, so it also covers the files that only Gradle compiles.
set -euo pipefail
cd "$(dirname "${BASH_SOURCE[0]}")/../../.."

find modules wear tests -name build -prune -o \( -name '*.kt' -o -name '*.kts' \) -print0 |
  xargs -0 ktlint --relative "$@"
