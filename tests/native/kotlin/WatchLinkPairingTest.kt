package com.sidecard.tests

import com.sidecard.tests.support.TestPhone
import com.sidecard.tests.support.buildPeer
import com.sidecard.watchlink.core.LinkState
import org.junit.Assert.assertEquals
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder

class WatchLinkPairingTest {
  @get:Rule
  val temporaryDirectory = TemporaryFolder()

  private val phone by lazy { TestPhone(temporaryDirectory.root) }

  private fun getTrueFlags(state: LinkState) = state.toMap().filterValues { it == true }.keys

  @Test
  fun `reports every key of the JavaScript contract`() {
    val expectedState = mapOf(
      "paired" to true,
      "reachable" to true,
      "appInstalled" to true,
      "lastSentAt" to null,
      "ackedSentAt" to null,
      "pending" to false,
    )

    assertEquals(expectedState, phone.link.getState().toMap())
  }

  @Test
  fun `is unpaired after the watch is removed`() {
    phone.link.getState()

    phone.transport.peers = emptyList()

    assertEquals(emptySet<String>(), getTrueFlags(phone.link.getState()))
  }

  @Test
  fun `a watch that is out of range stays paired`() {
    phone.transport.peers = listOf(buildPeer("watch", isNearby = false))

    assertEquals(setOf("paired", "appInstalled"), getTrueFlags(phone.link.getState()))
  }

  @Test
  fun `a nearby watch without the app is paired`() {
    phone.transport.peers = listOf(buildPeer("watch", hasApp = false))

    assertEquals(setOf("paired"), getTrueFlags(phone.link.getState()))
  }

  @Test
  fun `is unpaired after a watch without the app is removed`() {
    phone.transport.peers = listOf(buildPeer("watch", hasApp = false))
    phone.link.getState()

    phone.transport.peers = emptyList()

    assertEquals(emptySet<String>(), getTrueFlags(phone.link.getState()))
  }

  @Test
  fun `a failed query leaves the watch paired and unreachable`() {
    phone.link.getState()

    phone.transport.isQueryFailing = true

    assertEquals(setOf("paired", "appInstalled"), getTrueFlags(phone.link.getState()))
  }

  @Test
  fun `a peer change emits the new state`() {
    phone.transport.peers = listOf(buildPeer("watch", isNearby = false))

    phone.link.handlePeerChange()

    assertEquals(setOf("paired", "appInstalled"), getTrueFlags(phone.emittedStates.single()))
  }

  @Test
  fun `a removed listener receives no events`() {
    phone.link.removeListener(phone)

    phone.link.handlePeerChange()

    assertEquals(emptyList<String>(), phone.events)
  }
}
