#!/usr/bin/env bash
# Checks the syntax and style of every Swift file. Needs `swiftc` and `swift-format` on PATH.
# Parsing resolves no imports, so it also covers the files that only Xcode can compile.
set -euo pipefail
cd "$(dirname "${BASH_SOURCE[0]}")/../../.."

list_swift_files() {
  find Package.swift modules targets tests/native/swift -name '*.swift' -print0
}

# Xcode ships swift-format without putting it on PATH.
if command -v swift-format >/dev/null; then
  format_command=(swift-format)
else
  format_command=(swift format)
fi

list_swift_files | xargs -0 swiftc -frontend -parse
list_swift_files | xargs -0 "${format_command[@]}" lint --strict
