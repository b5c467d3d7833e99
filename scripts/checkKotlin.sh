#!/bin/sh
# Lints all Kotlin, then compiles and tests the classes that have no Android import.
# Requires ktlint, kotlinc and java on PATH.
set -eu
cd "$(dirname "$0")/.."

ktlint --relative 'android/app/src/**/*.kt' 'test/android/**/*.kt'

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

# The versions match kotlinVersion in android/build.gradle.
kotlinc -Werror -language-version 2.1 -api-version 2.1 -include-runtime -d "$output_directory/tests.jar" \
  android/app/src/main/java/app/hashmark/link/LinkFrame.kt \
  android/app/src/watch/java/app/hashmark/haptics/AlertQueue.kt \
  android/app/src/watch/java/app/hashmark/haptics/Waveform.kt \
  test/android/kotlin

java -cp "$output_directory/tests.jar" app.hashmark.TestRunnerKt
