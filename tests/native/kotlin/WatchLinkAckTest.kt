package com.sidecard.tests

import com.sidecard.tests.support.TestPhone
import com.sidecard.tests.support.blockWrites
import com.sidecard.tests.support.buildPeer
import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertNull
import org.junit.Assert.assertTrue
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder

class WatchLinkAckTest {
  @get:Rule
  val temporaryDirectory = TemporaryFolder()

  private val phone by lazy { TestPhone(temporaryDirectory.root) }

  private fun syncWorkCode() {
    phone.sendCodes("t1", "work")
    phone.receiveAck("t1")
  }

  @Test
  fun `a delivered message is pending before its ack`() {
    phone.sendCodes("t1", "work")

    assertTrue(phone.link.getState().pending)
  }

  @Test
  fun `an ack for lastSentAt clears pending and is emitted`() {
    syncWorkCode()

    assertFalse(phone.link.getState().pending)
    assertEquals(listOf("ack t1"), phone.events)
  }

  @Test
  fun `a late ack for an earlier message leaves the latest one pending`() {
    phone.sendCodes("t1", "work")
    phone.sendCodes("t2", "both")

    phone.receiveAck("t1")

    assertTrue(phone.link.getState().pending)
  }

  @Test
  fun `persists an ack that arrives without a listener`() {
    phone.link.removeListener(phone)

    syncWorkCode()

    assertEquals("t1", phone.relaunchApp().link.getState().ackedSentAt)
  }

  @Test
  fun `a new message is pending and keeps the earlier ackedSentAt`() {
    syncWorkCode()

    phone.sendCodes("t2", "both")

    assertTrue(phone.link.getState().pending)
    assertEquals("t1", phone.link.getState().ackedSentAt)
  }

  @Test
  fun `keeps the ack of a watch that is out of range`() {
    syncWorkCode()

    phone.transport.peers = listOf(buildPeer("watch", isNearby = false))

    assertEquals("t1", phone.link.getState().ackedSentAt)
  }

  @Test
  fun `stays pending while one of two watches has not acknowledged`() {
    phone.transport.peers = listOf(buildPeer("watch"), buildPeer("second"))

    syncWorkCode()

    assertTrue(phone.link.getState().pending)
    assertEquals(emptyList<String>(), phone.events)
  }

  @Test
  fun `emits the ack when both watches have acknowledged`() {
    phone.transport.peers = listOf(buildPeer("watch"), buildPeer("second"))
    syncWorkCode()

    phone.receiveAck("t1", nodeId = "second")

    assertEquals(listOf("ack t1"), phone.events)
  }

  @Test
  fun `a new watch clears ackedSentAt`() {
    syncWorkCode()

    phone.transport.peers = listOf(buildPeer("second"))

    assertNull(phone.link.getState().ackedSentAt)
  }

  @Test
  fun `a new watch clears ackedSentAt when the record cannot be written`() {
    syncWorkCode()
    blockWrites(phone.file)

    phone.transport.peers = listOf(buildPeer("second"))

    assertNull(phone.link.getState().ackedSentAt)
  }

  @Test
  fun `an observed uninstall and reinstall clears ackedSentAt`() {
    syncWorkCode()
    phone.transport.peers = listOf(buildPeer("watch", hasApp = false))
    phone.link.handlePeerChange()

    phone.transport.peers = listOf(buildPeer("watch"))

    assertNull(phone.link.getState().ackedSentAt)
  }

  @Test
  fun `a status without sentAt emits a state without ackedSentAt`() {
    syncWorkCode()

    phone.link.receiveMessage("watch", """{"type":"status"}""")

    assertNull(phone.emittedStates.single().ackedSentAt)
  }

  @Test
  fun `a status with lastSentAt replaces a lost ack`() {
    phone.sendCodes("t1", "work")

    phone.link.receiveMessage("watch", """{"type":"status","sentAt":"t1"}""")

    assertEquals("t1", phone.emittedStates.single().ackedSentAt)
  }
}
