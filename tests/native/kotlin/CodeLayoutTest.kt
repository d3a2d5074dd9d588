package com.sidecard.tests

import com.sidecard.wear.core.CodeLayout
import com.sidecard.wear.core.CodeMode
import com.sidecard.wear.core.computeCodeLayout
import org.junit.Assert.assertEquals
import org.junit.Test
import kotlin.math.hypot

class CodeLayoutTest {
  private fun findClippedDiameters(getDiagonal: (CodeLayout) -> Double): List<Int> =
    (320..520).filter { diameter ->
      CodeMode.entries.any { mode ->
        getDiagonal(computeCodeLayout(diameter, diameter, isRound = true, mode)) > diameter
      }
    }

  @Test
  fun `a full-screen code is the inscribed square of a round display`() {
    val codeSizes = listOf(384, 454).map { diameter ->
      computeCodeLayout(diameter, diameter, isRound = true, CodeMode.FULL_SCREEN).codeSize
    }

    assertEquals(listOf(271, 321), codeSizes)
  }

  @Test
  fun `no round display clips the quiet zone`() {
    val diameters = findClippedDiameters { hypot(it.codeSize.toDouble(), it.codeSize.toDouble()) }

    assertEquals(emptyList<Int>(), diameters)
  }

  @Test
  fun `no round display clips a label`() {
    val diameters = findClippedDiameters {
      hypot(it.labelWidth.toDouble(), it.codeSize + 2.0 * it.labelHeight)
    }

    assertEquals(emptyList<Int>(), diameters)
  }

  @Test
  fun `a square display leaves space for the title of a full-screen code`() {
    val layout = computeCodeLayout(360, 360, isRound = false, CodeMode.FULL_SCREEN)

    assertEquals(CodeLayout(codeSize = 288, labelWidth = 216, labelHeight = 36), layout)
  }

  @Test
  fun `a rectangular display leaves space for the page indicator in the list`() {
    val layout = computeCodeLayout(400, 480, isRound = false, CodeMode.LIST)

    assertEquals(CodeLayout(codeSize = 280, labelWidth = 280, labelHeight = 40), layout)
  }
}
