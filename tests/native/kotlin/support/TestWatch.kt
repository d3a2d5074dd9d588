package com.sidecard.tests.support

import com.sidecard.wear.core.CodeStore
import com.sidecard.wear.core.PhoneLink
import java.io.File
import java.io.IOException
import java.time.Clock
import java.time.Instant
import java.time.ZoneOffset

/** One process of the watch app, with the real store in [directory] and a nearby phone. */
class TestWatch(val directory: File) {
  val file = File(directory, "codes.json")
  val transport = FakeTransport(listOf(buildPeer("phone")))
  val errors = mutableListOf<IOException>()
  val publishedPageIds = mutableListOf<List<String>>()

  private val clock = Clock.fixed(Instant.parse("2027-01-08T09:00:00Z"), ZoneOffset.UTC)
  val store = CodeStore(directory, clock) { pages ->
    publishedPageIds.add(pages.map { it.kind.id })
  }
  val link = PhoneLink(store, transport) { errors += it }

  fun receiveMessage(messageJson: String) = link.receiveMessage("phone", messageJson)

  fun getPageIds(): List<String> = store.getPages().map { it.kind.id }

  fun relaunchApp() = TestWatch(directory)
}
