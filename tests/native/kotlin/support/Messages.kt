package com.sidecard.tests.support

import java.util.Base64

const val CONTACT_NAME = "Ana Rivera"

/** A matrix of 21 by 21 modules in which only the second module of the first row is dark. */
val BITS_BASE64: String = Base64.getEncoder().encodeToString(ByteArray(56).also { it[0] = 0x40 })

/** Builds a valid codes message with a `shareMatrix` and a code for each of [profileKinds]. */
fun buildCodesJson(sentAt: String, vararg profileKinds: String): String {
  val matrix = """{"moduleCount":21,"bitsBase64":"$BITS_BASE64"}"""
  val codes = profileKinds.joinToString(",") { profileKind ->
    """{"profileKind":"$profileKind","payload":"FN:$CONTACT_NAME","matrix":$matrix}"""
  }
  return """{"type":"codes","sentAt":"$sentAt","codes":[$codes],"shareMatrix":$matrix}"""
}

fun buildAckJson(sentAt: String) = """{"type":"ack","sentAt":"$sentAt"}"""
