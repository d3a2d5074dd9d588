package com.sidecard.tests

import com.sidecard.tests.support.TestWatch
import com.sidecard.tests.support.buildCodesJson
import com.sidecard.tests.support.invalidFixtures
import com.sidecard.tests.support.readAllFiles
import org.junit.Assert.assertEquals
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder
import org.junit.runner.RunWith
import org.junit.runners.Parameterized

@RunWith(Parameterized::class)
class InvalidFixtureTest(name: String) {
  @get:Rule
  val temporaryDirectory = TemporaryFolder()

  private val fixture = invalidFixtures.single { it.name == name }

  @Test
  fun `changes nothing and gets no ack`() {
    val watch = TestWatch(temporaryDirectory.root)
    watch.receiveMessage(buildCodesJson("t1", "both"))
    watch.transport.drainMessages()
    val expectedFiles = readAllFiles(watch.directory)

    watch.receiveMessage(fixture.json)

    assertEquals(listOf("both", "share"), watch.getPageIds())
    assertEquals(expectedFiles, readAllFiles(watch.directory))
    assertEquals(emptyList<String>(), watch.transport.drainMessages())
  }

  companion object {
    @JvmStatic
    @Parameterized.Parameters(name = "{0}")
    fun getFixtureNames() = invalidFixtures.map { it.name }
  }
}
