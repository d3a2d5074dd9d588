#!/usr/bin/env bash
# Tests the Kotlin sources in the `core` packages, which import nothing from Android. Needs `kotlinc`
# and `java` on PATH. KOTLIN_TEST_CLASSPATH lists the jars of JUnit 4, Hamcrest and org.json, and
# defaults to those of the Debian packages junit4 and libandroid-json-java.
set -euo pipefail
cd "$(dirname "${BASH_SOURCE[0]}")/../../.."

jar_directory=/usr/share/java
default_classpath=$jar_directory/junit4.jar:$jar_directory/hamcrest.jar:$jar_directory/com.android.json.jar
classpath=${KOTLIN_TEST_CLASSPATH:-$default_classpath}

source_directories=(
  modules/hinge/android/src/main/java/com/sidecard/hinge/core
  modules/watch-link/android/protocol/src/main/java/com/sidecard/watchprotocol/core
  modules/watch-link/android/src/main/java/com/sidecard/watchlink/core
  wear/src/main/java/com/sidecard/wear/core
  tests/native/kotlin
)

test_classes=()
for test_file in tests/native/kotlin/*Test.kt; do
  test_classes+=("com.sidecard.tests.$(basename "$test_file" .kt)")
done

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

kotlinc "${source_directories[@]}" -Werror -classpath "$classpath" -include-runtime \
  -d "$output_directory/tests.jar"
java -classpath "$output_directory/tests.jar:$classpath" org.junit.runner.JUnitCore \
  "${test_classes[@]}"
