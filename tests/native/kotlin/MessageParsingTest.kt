package com.sidecard.tests

import com.sidecard.tests.support.buildCodesJson
import com.sidecard.watchprotocol.core.parseWatchMessage
import com.sidecard.wear.core.parseCodesMessage
import org.junit.Assert.assertEquals
import org.junit.Assert.assertNull
import org.junit.Test

class MessageParsingTest {
  private val codesJson = buildCodesJson("t1", "work")

  @Test
  fun `ignores an unknown key in a codes message`() {
    val json = codesJson.replaceFirst("{", """{"futureKey":1,""")

    assertEquals("t1", parseCodesMessage(json)?.sentAt)
  }

  @Test
  fun `rejects share as a profileKind`() {
    assertNull(parseCodesMessage(buildCodesJson("t1", "share")))
  }

  @Test
  fun `rejects a fractional moduleCount`() {
    assertNull(parseCodesMessage(codesJson.replace(":21,", ":21.5,")))
  }

  @Test
  fun `rejects a moduleCount that is a string`() {
    assertNull(parseCodesMessage(codesJson.replace(":21,", ":\"21\",")))
  }

  @Test
  fun `rejects an ack without sentAt`() {
    assertNull(parseWatchMessage("""{"type":"ack"}"""))
  }

  @Test
  fun `rejects a watch message of an unknown type`() {
    assertNull(parseWatchMessage("""{"type":"noop"}"""))
  }

  @Test
  fun `rejects a watch message that is not JSON`() {
    assertNull(parseWatchMessage("{"))
  }
}
