package com.sidecard.tests

import com.sidecard.tests.support.BITS_BASE64
import com.sidecard.wear.core.QrMatrix
import com.sidecard.wear.core.rasterizeMatrix
import org.junit.Assert.assertEquals
import org.junit.Test

class QrRasterTest {
  private val matrix = QrMatrix(moduleCount = 21, bitsBase64 = BITS_BASE64)

  @Test
  fun `rounds the size up to whole pixels per module`() {
    val sizes = listOf(0, 29, 30, 271).map { minSize -> rasterizeMatrix(matrix, minSize).size }

    assertEquals(listOf(29, 29, 58, 290), sizes)
  }

  @Test
  fun `offsets a module by a quiet zone of four modules`() {
    val raster = rasterizeMatrix(matrix, minSize = 58)

    val darkCoordinates = raster.pixels.indices
      .filter { raster.pixels[it] == 0xFF000000.toInt() }
      .map { index -> index % raster.size to index / raster.size }

    assertEquals(listOf(10 to 8, 11 to 8, 10 to 9, 11 to 9), darkCoordinates)
  }

  @Test
  fun `uses only opaque white and opaque black`() {
    val colors = rasterizeMatrix(matrix, minSize = 58).pixels.toSet()

    assertEquals(setOf(0xFFFFFFFF.toInt(), 0xFF000000.toInt()), colors)
  }
}
