package com.sidecard.tests

import com.sidecard.tests.support.CONTACT_NAME
import com.sidecard.tests.support.TestPhone
import com.sidecard.tests.support.blockWrites
import com.sidecard.tests.support.buildCodesJson
import com.sidecard.tests.support.buildPeer
import com.sidecard.tests.support.readAllFiles
import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertNull
import org.junit.Assert.assertThrows
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder
import java.io.IOException

class WatchLinkQueueTest {
  @get:Rule
  val temporaryDirectory = TemporaryFolder()

  private val phone by lazy { TestPhone(temporaryDirectory.root) }

  @Test
  fun `delivers immediately to a nearby watch`() {
    phone.sendCodes("t1", "work")

    assertEquals(listOf(buildCodesJson("t1", "work")), phone.transport.drainMessages())
  }

  @Test
  fun `sending emits no event`() {
    phone.sendCodes("t1", "work")

    assertEquals(emptyList<String>(), phone.events)
  }

  @Test
  fun `sends nothing to a watch that is not nearby`() {
    phone.transport.peers = listOf(buildPeer("watch", isNearby = false))

    phone.sendCodes("t1", "work")

    assertEquals(emptyList<String>(), phone.transport.drainMessages())
  }

  @Test
  fun `sends nothing to a watch without the app`() {
    phone.transport.peers = listOf(buildPeer("watch", hasApp = false))

    phone.sendCodes("t1", "work")

    assertEquals(emptyList<String>(), phone.transport.drainMessages())
  }

  @Test
  fun `checks isNearby again before each send`() {
    phone.transport.peers = listOf(buildPeer("watch"), buildPeer("second"))
    phone.transport.beforeSend = {
      phone.transport.peers = listOf(buildPeer("watch"), buildPeer("second", isNearby = false))
    }

    phone.sendCodes("t1", "work")

    assertEquals(listOf("watch"), phone.transport.sentMessages.map { it.nodeId })
  }

  @Test
  fun `a failed send does not prevent delivery to another watch`() {
    phone.transport.peers = listOf(buildPeer("watch"), buildPeer("second"))
    phone.transport.beforeSend = { if (it == "watch") throw IOException("Send failed") }

    phone.sendCodes("t1", "work")

    assertEquals(listOf("second"), phone.transport.sentMessages.map { it.nodeId })
  }

  @Test
  fun `a new process delivers only the latest message on reconnection`() {
    phone.transport.peers = listOf(buildPeer("watch", isNearby = false))
    phone.sendCodes("t1", "work")
    phone.sendCodes("t2", "both")
    val relaunchedPhone = phone.relaunchApp()

    relaunchedPhone.link.handlePeerChange()

    assertEquals(listOf(buildCodesJson("t2", "both")), relaunchedPhone.transport.drainMessages())
  }

  @Test
  fun `a reconnection does not resend an acknowledged message`() {
    phone.sendCodes("t1", "work")
    phone.receiveAck("t1")
    phone.transport.drainMessages()

    phone.link.handlePeerChange()

    assertEquals(emptyList<String>(), phone.transport.drainMessages())
  }

  @Test
  fun `a retry skips the watch that has acknowledged`() {
    phone.transport.peers = listOf(buildPeer("watch"), buildPeer("second"))
    phone.sendCodes("t1", "work")
    phone.receiveAck("t1")
    phone.transport.drainMessages()

    phone.sendCodes("t1", "work")

    assertEquals(listOf("second"), phone.transport.sentMessages.map { it.nodeId })
  }

  @Test
  fun `empty codes leaves no contact values on disk when no watch is paired`() {
    phone.sendCodes("t1", "work")
    phone.transport.peers = emptyList()

    phone.sendCodes("t2")

    assertFalse(CONTACT_NAME in readAllFiles(phone.directory))
  }

  @Test
  fun `a failed write throws and keeps lastSentAt`() {
    phone.sendCodes("t1", "work")
    blockWrites(phone.file)

    assertThrows(IOException::class.java) { phone.sendCodes("t2", "both") }

    assertEquals("t1", phone.link.getState().lastSentAt)
  }

  @Test
  fun `a corrupt file counts as an empty queue`() {
    phone.file.writeText("""{"message":""")

    assertNull(phone.relaunchApp().link.getState().lastSentAt)
  }
}
