package com.sidecard.tests.support

import com.sidecard.watchprotocol.core.Peer
import com.sidecard.watchprotocol.core.Transport
import java.io.IOException

data class SentMessage(val nodeId: String, val json: String)

class FakeTransport(var peers: List<Peer>) : Transport {
  val sentMessages = mutableListOf<SentMessage>()
  var isQueryFailing = false
  var beforeSend: (nodeId: String) -> Unit = {}

  override fun findPeers(): List<Peer> {
    if (isQueryFailing) throw IOException("Query failed")
    return peers
  }

  override fun sendMessage(nodeId: String, messageJson: String) {
    beforeSend(nodeId)
    sentMessages += SentMessage(nodeId, messageJson)
  }

  /** Returns and clears the JSON of the messages sent so far. */
  fun drainMessages(): List<String> = sentMessages.map { it.json }.also { sentMessages.clear() }
}

fun buildPeer(nodeId: String, isNearby: Boolean = true, hasApp: Boolean = true) =
  Peer(nodeId, isNearby, hasApp)
