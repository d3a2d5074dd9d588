package com.sidecard.tests

import com.sidecard.tests.support.TestWatch
import com.sidecard.tests.support.unpackRows
import com.sidecard.tests.support.validFixtures
import com.sidecard.wear.core.parseCodesMessage
import org.junit.Assert.assertEquals
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder
import org.junit.runner.RunWith
import org.junit.runners.Parameterized

@RunWith(Parameterized::class)
class ValidFixtureTest(name: String) {
  @get:Rule
  val temporaryDirectory = TemporaryFolder()

  private val fixture = validFixtures.single { it.name == name }

  @Test
  fun `unpacks every matrix to the rows that the phone encoded`() {
    val message = checkNotNull(parseCodesMessage(fixture.json))

    val rowsByKind = buildMap {
      message.codes.forEach { put(it.kind.id, unpackRows(it.matrix)) }
      message.shareMatrix?.let { put("share", unpackRows(it)) }
    }

    assertEquals(fixture.expectedRows, rowsByKind)
  }

  @Test
  fun `restores the matrix of every profile after a relaunch`() {
    val watch = TestWatch(temporaryDirectory.root)
    watch.receiveMessage(fixture.json)

    val pages = watch.relaunchApp().store.getPages()

    val rowsByKind = pages.associate { it.kind.id to unpackRows(it.matrix) }
    assertEquals(fixture.expectedRows - "share", rowsByKind - "share")
  }

  companion object {
    @JvmStatic
    @Parameterized.Parameters(name = "{0}")
    fun getFixtureNames() = validFixtures.map { it.name }
  }
}
