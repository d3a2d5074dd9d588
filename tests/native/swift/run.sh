#!/usr/bin/env bash
# Tests the Foundation-only Swift sources. Needs `swift` on PATH; arguments go to `swift test`.
set -euo pipefail
cd "$(dirname "${BASH_SOURCE[0]}")/../../.."

swift test "$@"
