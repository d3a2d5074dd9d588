package com.sidecard.tests

import com.sidecard.tests.support.CONTACT_NAME
import com.sidecard.tests.support.TestWatch
import com.sidecard.tests.support.buildCodesJson
import com.sidecard.tests.support.readAllFiles
import org.json.JSONObject
import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertNull
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder
import java.io.File

class CodeStoreTest {
  @get:Rule
  val temporaryDirectory = TemporaryFolder()

  private val watch by lazy { TestWatch(temporaryDirectory.root) }

  @Test
  fun `has no pages before the first sync`() {
    assertEquals(emptyList<String>(), watch.getPageIds())
  }

  @Test
  fun `orders the pages Work, Personal, Both and Share`() {
    watch.receiveMessage(buildCodesJson("t1", "both", "work", "personal"))

    assertEquals(listOf("work", "personal", "both", "share"), watch.getPageIds())
  }

  @Test
  fun `has no Share page without shareMatrix`() {
    val message = JSONObject(buildCodesJson("t1", "work")).apply { remove("shareMatrix") }

    watch.receiveMessage(message.toString())

    assertEquals(listOf("work"), watch.getPageIds())
  }

  @Test
  fun `replaces the whole set of codes`() {
    watch.receiveMessage(buildCodesJson("t1", "work", "personal"))

    watch.receiveMessage(buildCodesJson("t2", "both"))

    assertEquals(listOf("both", "share"), watch.getPageIds())
  }

  @Test
  fun `applies a message whose sentAt is earlier than the stored one`() {
    watch.receiveMessage(buildCodesJson("2027-01-08T10:00:00.000Z", "work"))

    watch.receiveMessage(buildCodesJson("2027-01-08T09:00:00.000Z", "both"))

    assertEquals(listOf("both", "share"), watch.getPageIds())
  }

  @Test
  fun `records receivedAt`() {
    watch.receiveMessage(buildCodesJson("t1", "work"))

    assertEquals("2027-01-08T09:00:00Z", JSONObject(watch.file.readText()).get("receivedAt"))
  }

  @Test
  fun `publishes the pages after each change`() {
    watch.receiveMessage(buildCodesJson("t1", "work"))

    watch.store.eraseCodes()

    assertEquals(listOf(listOf("work", "share"), emptyList()), watch.publishedPageIds)
  }

  @Test
  fun `keeps only sentAt on disk after an erase`() {
    watch.receiveMessage(buildCodesJson("t1", "work"))

    watch.store.eraseCodes()

    assertEquals("""{"type":"codes","sentAt":"t1","codes":[]}""", readAllFiles(watch.directory))
  }

  @Test
  fun `an erase removes the temporary file of an interrupted write`() {
    watch.receiveMessage(buildCodesJson("t1", "work"))
    File("${watch.file}.tmp").writeText(buildCodesJson("t2", "personal"))

    watch.store.eraseCodes()

    assertFalse(CONTACT_NAME in readAllFiles(watch.directory))
  }

  @Test
  fun `treats a corrupt file as a new installation`() {
    watch.file.writeText(buildCodesJson("t1", "work").take(60))

    assertNull(watch.relaunchApp().store.getSentAt())
  }
}
