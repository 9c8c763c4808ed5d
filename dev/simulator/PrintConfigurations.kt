package app.rebutton.simulator

import app.rebutton.engine.Action
import app.rebutton.engine.Binding
import app.rebutton.engine.ButtonConfiguration
import app.rebutton.engine.Condition
import app.rebutton.engine.Configuration
import app.rebutton.engine.ConfigurationCodec
import app.rebutton.engine.Gesture
import app.rebutton.engine.Settings
import app.rebutton.engine.StateCondition
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonNull
import kotlinx.serialization.json.JsonObjectBuilder
import kotlinx.serialization.json.add
import kotlinx.serialization.json.buildJsonObject
import kotlinx.serialization.json.put
import kotlinx.serialization.json.putJsonArray
import kotlinx.serialization.json.putJsonObject

private val NON_ASCII_TEXT = Regex("[^ -~]+")

private fun formatBinding(binding: Binding): String {
    val parameters = when (val action = (binding as? Binding.Fixed)?.action) {
        is Action.ChangeVolume -> listOf(action.direction.id)
        is Action.LaunchApp -> listOf(action.packageName)
        is Action.LaunchShortcut -> listOf(action.shortcut.packageName, action.shortcut.intentUri)
        is Action.OpenLink -> listOf(action.url)
        is Action.SendBroadcast -> listOf(action.actionName)
        else -> emptyList()
    }
    return (listOf(binding.actionType) + parameters).joinToString(" ")
}

private fun formatCondition(condition: Condition) = when (condition) {
    is Condition.App -> "app:${condition.packageName}"
    is StateCondition -> condition.id
}

private fun JsonObjectBuilder.putBindings(getBinding: (Gesture) -> Binding?) {
    for (gesture in Gesture.entries) getBinding(gesture)?.let { put(gesture.id, formatBinding(it)) }
}

private fun encodeButton(button: ButtonConfiguration) = buildJsonObject {
    putBindings(button.bindings::get)
    put("debounceMs", button.debounceMs)
    put("isBroken", button.isBroken)
    button.key?.let { put("key", "${it.keyCode}:${it.scanCode ?: ""}:${it.deviceDescriptor.orEmpty()}") }
    putJsonObject("overrides") {
        for ((condition, override) in button.overrides) {
            putJsonObject(formatCondition(condition)) { putBindings(override::get) }
        }
    }
}

private fun encodeSettings(settings: Settings) = buildJsonObject {
    put("mappingEnabled", settings.mappingEnabled)
    put("longPressMs", settings.longPressMs)
    put("doubleTapMs", settings.doubleTapMs)
    put("pauseInCamera", settings.pauseInCamera)
    put("pauseOnCall", settings.pauseOnCall)
    put("vibrationEnabled", settings.vibrationEnabled)
    putJsonArray("excludedPackages") { settings.excludedPackages.sorted().forEach { add(it) } }
}

private fun encodeConfiguration(configuration: Configuration) = buildJsonObject {
    putJsonObject("behavior") {
        put("settings", encodeSettings(configuration.settings))
        putJsonObject("buttons") {
            configuration.buttons.forEach { (button, fields) -> put(button.id, encodeButton(fields)) }
        }
        putJsonObject("chords") {
            for ((firstButton, secondButton, binding) in configuration.chords) {
                put(listOf(firstButton.id, secondButton.id).sorted().joinToString("+"), formatBinding(binding))
            }
        }
    }
    putJsonArray("remappedButtonIds") {
        configuration.buttons.keys.filter(configuration::isRemapped).forEach { add(it.id) }
    }
}

// UTF-8 cannot carry a lone surrogate.
private fun escapeNonAscii(json: String) =
    json.replace(NON_ASCII_TEXT) { match -> match.value.map { "\\u%04x".format(it.code) }.joinToString("") }

/**
 * Lets a Jest test compare the decoder with JavaScript's reader. Each input line is a stored text as a JSON string.
 * Each output line is null, or its `remappedButtonIds` and its `behavior` as in test/support/selectBehavior.js.
 */
fun main() {
    System.`in`.reader().forEachLine { line ->
        val configuration = ConfigurationCodec.decode(Json.decodeFromString<String>(line))
        println(escapeNonAscii((configuration?.let(::encodeConfiguration) ?: JsonNull).toString()))
    }
}
