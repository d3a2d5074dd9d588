package com.sidecard.tests.support

import com.sidecard.watchlink.core.LinkState
import com.sidecard.watchlink.core.SyncRecordFile
import com.sidecard.watchlink.core.WatchLink
import java.io.File

/** One process of the phone app, with the real queue in [directory] and a nearby watch. */
class TestPhone(val directory: File) : WatchLink.Listener {
  val file = File(directory, "watch-link.json")
  val transport = FakeTransport(listOf(buildPeer("watch")))
  val events = mutableListOf<String>()
  val emittedStates = mutableListOf<LinkState>()
  val link = WatchLink(SyncRecordFile(directory), transport, logError = {})

  init {
    link.addListener(this)
  }

  fun sendCodes(sentAt: String, vararg profileKinds: String) {
    link.queueMessage(buildCodesJson(sentAt, *profileKinds), sentAt)
    link.deliverMessage()
  }

  fun receiveAck(sentAt: String, nodeId: String = "watch") =
    link.receiveMessage(nodeId, buildAckJson(sentAt))

  fun relaunchApp() = TestPhone(directory)

  override fun onAck(sentAt: String) {
    events += "ack $sentAt"
  }

  override fun onErase() {
    events += "erase"
  }

  override fun onStateChange(state: LinkState) {
    events += "stateChange"
    emittedStates += state
  }
}
