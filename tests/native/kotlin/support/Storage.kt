package com.sidecard.tests.support

import java.io.File

/** Occupies the temporary path of [file] with a directory, which fails writes even for root. */
fun blockWrites(file: File) {
  check(File("${file.path}.tmp", "child").mkdirs())
}

fun readAllFiles(directory: File): String =
  directory.walk().filter { it.isFile }.joinToString("\n") { it.readText() }
