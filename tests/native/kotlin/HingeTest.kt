package com.sidecard.tests

import com.sidecard.hinge.core.Fold
import com.sidecard.hinge.core.findHinge
import org.junit.Assert.assertEquals
import org.junit.Assert.assertNull
import org.junit.Test

class HingeTest {
  private val verticalFold =
    Fold(isSeparating = true, isVertical = true, left = 1350, top = 0, right = 1434, bottom = 1800)

  private val horizontalFold =
    Fold(isSeparating = true, isVertical = false, left = 0, top = 1320, right = 1080, bottom = 1320)

  @Test
  fun `converts a vertical fold from pixels to dp`() {
    val hinge = findHinge(listOf(verticalFold), density = 2.5)

    val expectedHinge = mapOf(
      "orientation" to "vertical",
      "x" to 540.0,
      "y" to 0.0,
      "width" to 33.6,
      "height" to 720.0,
    )
    assertEquals(expectedHinge, hinge?.toMap())
  }

  @Test
  fun `keeps the zero thickness of a horizontal fold`() {
    val hinge = findHinge(listOf(horizontalFold), density = 3.0)

    val expectedHinge = mapOf(
      "orientation" to "horizontal",
      "x" to 0.0,
      "y" to 440.0,
      "width" to 360.0,
      "height" to 0.0,
    )
    assertEquals(expectedHinge, hinge?.toMap())
  }

  @Test
  fun `finds no hinge for a fold that does not separate the window`() {
    assertNull(findHinge(listOf(verticalFold.copy(isSeparating = false)), density = 2.5))
  }

  @Test
  fun `finds no hinge without a fold`() {
    assertNull(findHinge(emptyList(), density = 2.5))
  }
}
