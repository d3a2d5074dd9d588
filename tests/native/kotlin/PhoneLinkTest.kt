package com.sidecard.tests

import com.sidecard.tests.support.CONTACT_NAME
import com.sidecard.tests.support.SentMessage
import com.sidecard.tests.support.TestWatch
import com.sidecard.tests.support.blockWrites
import com.sidecard.tests.support.buildCodesJson
import com.sidecard.tests.support.buildPeer
import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertTrue
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder
import java.io.IOException

class PhoneLinkTest {
  @get:Rule
  val temporaryDirectory = TemporaryFolder()

  private val watch by lazy { TestWatch(temporaryDirectory.root) }

  private fun syncWorkCode() {
    watch.receiveMessage(buildCodesJson("t1", "work"))
    watch.transport.drainMessages()
  }

  @Test
  fun `acknowledges a valid message to its sender`() {
    watch.receiveMessage(buildCodesJson("t1", "work"))

    val expectedAck = SentMessage("phone", """{"type":"ack","sentAt":"t1"}""")
    assertEquals(listOf(expectedAck), watch.transport.sentMessages)
  }

  @Test
  fun `writes the codes before it sends the ack`() {
    var storedPageIds = emptyList<String>()
    watch.transport.beforeSend = { storedPageIds = watch.relaunchApp().getPageIds() }

    watch.receiveMessage(buildCodesJson("t1", "work"))

    assertEquals(listOf("work", "share"), storedPageIds)
  }

  @Test
  fun `acknowledges a repeated sentAt without applying it`() {
    syncWorkCode()

    watch.receiveMessage(buildCodesJson("t1", "both"))

    assertEquals(listOf("work", "share"), watch.getPageIds())
    assertEquals(listOf("""{"type":"ack","sentAt":"t1"}"""), watch.transport.drainMessages())
  }

  @Test
  fun `keeps the codes when the ack cannot be sent`() {
    watch.transport.beforeSend = { throw IOException("Send failed") }

    watch.receiveMessage(buildCodesJson("t1", "work"))

    assertEquals(listOf("work", "share"), watch.getPageIds())
  }

  @Test
  fun `sends nothing to a phone that is not nearby`() {
    watch.transport.peers = listOf(buildPeer("phone", isNearby = false))

    watch.receiveMessage(buildCodesJson("t1", "work"))
    watch.link.sendStatus()
    watch.link.eraseCodes()

    assertEquals(emptyList<String>(), watch.transport.drainMessages())
  }

  @Test
  fun `logs a malformed message without its contact values`() {
    watch.receiveMessage(buildCodesJson("t1", "work").dropLast(1))

    assertFalse(CONTACT_NAME in watch.errors.single().stackTraceToString())
  }

  @Test
  fun `reports no sentAt for a new installation`() {
    watch.link.sendStatus()

    assertEquals(listOf("""{"type":"status"}"""), watch.transport.drainMessages())
  }

  @Test
  fun `reports the stored sentAt`() {
    syncWorkCode()

    watch.link.sendStatus()

    assertEquals(listOf("""{"type":"status","sentAt":"t1"}"""), watch.transport.drainMessages())
  }

  @Test
  fun `reports an erase to the phone`() {
    syncWorkCode()

    watch.link.eraseCodes()

    assertEquals(listOf("""{"type":"erase"}"""), watch.transport.drainMessages())
  }

  @Test
  fun `an erase succeeds when the phone cannot be queried`() {
    syncWorkCode()
    watch.transport.isQueryFailing = true

    assertTrue(watch.link.eraseCodes())
  }

  @Test
  fun `an erase that cannot be written fails and keeps the codes`() {
    syncWorkCode()
    blockWrites(watch.file)

    assertFalse(watch.link.eraseCodes())

    assertEquals(listOf("work", "share"), watch.getPageIds())
    assertEquals(emptyList<String>(), watch.transport.drainMessages())
  }
}
