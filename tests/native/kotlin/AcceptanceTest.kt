package com.sidecard.tests

import com.sidecard.tests.support.CONTACT_NAME
import com.sidecard.tests.support.TestPhone
import com.sidecard.tests.support.TestWatch
import com.sidecard.tests.support.blockWrites
import com.sidecard.tests.support.buildCodesJson
import com.sidecard.tests.support.buildPeer
import com.sidecard.tests.support.readAllFiles
import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Before
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder

/** Connects the phone's real queue to the watch's real store, each on its own files. */
class AcceptanceTest {
  @get:Rule
  val temporaryDirectory = TemporaryFolder()

  private lateinit var phone: TestPhone
  private lateinit var watch: TestWatch

  @Before
  fun syncTwoCodes() {
    phone = TestPhone(temporaryDirectory.newFolder())
    watch = TestWatch(temporaryDirectory.newFolder())
    phone.sendCodes("t1", "work", "personal")
    exchangeMessages()
  }

  /** Forwards messages in both directions until neither side sends another. */
  private fun exchangeMessages() {
    do {
      phone.transport.drainMessages().forEach { watch.receiveMessage(it) }
      watch.transport.drainMessages().forEach { phone.link.receiveMessage("watch", it) }
    } while (phone.transport.sentMessages.isNotEmpty())
  }

  @Test
  fun `check 10 - the watch shows its codes offline, also after a relaunch`() {
    watch = watch.relaunchApp().apply { transport.peers = emptyList() }

    watch.link.sendStatus()

    assertEquals(listOf("work", "personal", "share"), watch.getPageIds())
  }

  @Test
  fun `check 10 - a change made while the watch is offline arrives when its app opens`() {
    phone.transport.peers = listOf(buildPeer("watch", isNearby = false))
    phone.sendCodes("t2", "both")
    phone = phone.relaunchApp()

    watch.link.sendStatus()
    exchangeMessages()

    assertEquals(listOf("both", "share"), watch.getPageIds())
    assertEquals("t2", phone.link.getState().ackedSentAt)
  }

  @Test
  fun `check 10 - a failed write sends no ack and keeps the stored codes`() {
    blockWrites(watch.file)

    phone.sendCodes("t2", "both")
    exchangeMessages()

    assertEquals("t1", phone.link.getState().ackedSentAt)
    assertEquals(listOf("work", "personal", "share"), watch.getPageIds())
    assertEquals(listOf("work", "personal", "share"), watch.relaunchApp().getPageIds())
  }

  @Test
  fun `check 11 - an erase empties the watch and leaves the phone unchanged`() {
    val expectedPhoneFiles = readAllFiles(phone.directory)

    watch.link.eraseCodes()
    exchangeMessages()

    assertEquals(emptyList<String>(), watch.getPageIds())
    assertEquals(expectedPhoneFiles, readAllFiles(phone.directory))
    assertEquals(listOf("ack t1", "erase"), phone.events)
  }

  @Test
  fun `check 11 - an erase survives a relaunch of both sides`() {
    watch.link.eraseCodes()
    phone = phone.relaunchApp()
    watch = watch.relaunchApp()

    phone.link.handlePeerChange()
    watch.link.sendStatus()
    exchangeMessages()

    assertEquals(emptyList<String>(), watch.getPageIds())
    assertFalse(phone.link.getState().pending)
  }

  @Test
  fun `check 11 - an erase survives a message that is redelivered after a relaunch`() {
    watch.link.eraseCodes()
    phone = phone.relaunchApp()
    watch = watch.relaunchApp()

    watch.receiveMessage(buildCodesJson("t1", "work", "personal"))
    exchangeMessages()

    assertEquals(emptyList<String>(), watch.getPageIds())
    assertEquals(listOf("ack t1"), phone.events)
  }

  @Test
  fun `check 11 - a sync with a new sentAt restores erased codes`() {
    watch.link.eraseCodes()

    phone.sendCodes("t2", "work", "personal")
    exchangeMessages()

    assertEquals(listOf("work", "personal", "share"), watch.getPageIds())
  }

  @Test
  fun `check 11 - empty codes empties the watch and both sides' files`() {
    phone.sendCodes("t2")
    exchangeMessages()

    assertEquals(emptyList<String>(), watch.getPageIds())
    assertFalse(CONTACT_NAME in readAllFiles(temporaryDirectory.root))
  }

  @Test
  fun `the watch ends empty when earlier codes arrive after empty codes`() {
    phone.sendCodes("t2")
    exchangeMessages()

    watch.receiveMessage(buildCodesJson("t1", "work", "personal"))
    exchangeMessages()

    assertEquals(emptyList<String>(), watch.getPageIds())
  }

  @Test
  fun `a reinstalled watch app gets the codes without a call from JavaScript`() {
    phone = phone.relaunchApp()
    watch = TestWatch(temporaryDirectory.newFolder())

    watch.link.sendStatus()
    exchangeMessages()

    assertEquals(listOf("work", "personal", "share"), watch.getPageIds())
  }
}
