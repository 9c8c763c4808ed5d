package app.rebutton.simulator

import app.rebutton.engine.Button

/** Reads the whitespace-separated fields of one line. A missing or invalid field throws [IllegalArgumentException]. */
class FieldReader(line: String) {
    private val line = line.trim()
    private var remainingText = this.line

    val hasField: Boolean
        get() = remainingText.isNotEmpty()

    fun readOptionalText(): String? {
        val field = remainingText.takeWhile { !it.isWhitespace() }
        remainingText = remainingText.drop(field.length).trimStart()
        return field.ifEmpty { null }
    }

    fun readText(name: String): String = requireNotNull(readOptionalText()) { "Missing $name in \"$line\"" }

    fun readRemainingText(): String = remainingText.also { remainingText = "" }

    fun <T : Any> readChoice(name: String, choices: List<T>, getId: (T) -> String): T {
        val text = readText(name)
        return requireNotNull(choices.find { getId(it) == text }) {
            "Unknown $name \"$text\" (expected ${choices.joinToString(", ", transform = getId)})"
        }
    }

    fun readButton(): Button = readText("buttonId").let { id ->
        requireNotNull(Button.fromId(id)) {
            "Unknown buttonId \"$id\" (expected ${Button.BUILT_IN.joinToString { it.id }}, or the prefix key_)"
        }
    }

    fun readBoolean(name: String): Boolean = readChoice("$name value", listOf(true, false), Boolean::toString)

    fun readInteger(name: String, range: LongRange, step: Long = 1): Long {
        val text = readText(name)
        val value = text.takeIf { it.all { character -> character in '0'..'9' } }?.toLongOrNull()
        require(value != null && value in range && value % step == 0L) {
            val kind = if (step > 1) "a multiple of $step" else "an integer"
            "Invalid $name \"$text\" (expected $kind from ${range.first} to ${range.last})"
        }
        return value
    }

    fun requireEnd() = require(remainingText.isEmpty()) { "Unexpected field \"$remainingText\"" }
}
