package com.sidecard.tests.support

import com.sidecard.wear.core.QrMatrix
import org.json.JSONObject
import java.io.File

/** [expectedRows] maps `work`, `personal`, `both` or `share` to rows of "0" and "1". */
class ValidFixture(val name: String, val json: String, val expectedRows: Map<String, List<String>>)

class InvalidFixture(val name: String, val json: String)

private val fixtures = JSONObject(File("tests/fixtures/watchMessages.json").readText())

val validFixtures = readFixtureObjects("valid").map { fixture ->
  val rowsByKind = fixture.getJSONObject("expectedRows")
  val expectedRows = rowsByKind.keys().asSequence().associateWith { kind ->
    val rows = rowsByKind.getJSONArray(kind)
    List(rows.length(), rows::getString)
  }
  ValidFixture(fixture.getString("name"), fixture.getJSONObject("message").toString(), expectedRows)
}

val invalidFixtures = readFixtureObjects("invalid").map { fixture ->
  InvalidFixture(fixture.getString("name"), fixture.getString("json"))
}

fun unpackRows(matrix: QrMatrix): List<String> = List(matrix.moduleCount) { row ->
  (0..<matrix.moduleCount).joinToString("") { if (matrix.isDark(row, it)) "1" else "0" }
}

private fun readFixtureObjects(key: String): List<JSONObject> {
  val array = fixtures.getJSONArray(key)
  check(array.length() > 0) { "watchMessages.json has no $key fixtures" }
  return List(array.length(), array::getJSONObject)
}
