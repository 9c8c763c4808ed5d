package app.rebutton.simulator

import app.rebutton.engine.AppBindings
import app.rebutton.engine.Binding
import app.rebutton.engine.Button
import app.rebutton.engine.ButtonConfiguration
import app.rebutton.engine.Gesture
import app.rebutton.engine.Settings
import app.rebutton.engine.Shortcut

// A timeline bypasses src/utils/configSchema.js, so the parser applies its timing limits. Any debounce is allowed.
private val LONG_PRESS_RANGE_MS = 200L..2000L
private val DOUBLE_TAP_RANGE_MS = 100L..1000L
private const val DURATION_STEP_MS = 50L
private val DEBOUNCE_RANGE_MS = 0L..Int.MAX_VALUE

private val ACTION_TYPES_WITH_PARAM = setOf("volume", "launch_app", "launch_shortcut")

fun parseSetBinding(fields: FieldReader): Command {
    val button = fields.readButton()
    val gesture = readGesture(fields)
    val binding = readBinding(fields)
    return createButtonCommand(button) {
        val updatedBindings = when (gesture) {
            Gesture.SINGLE -> bindings.copy(single = binding)
            Gesture.DOUBLE -> bindings.copy(double = binding)
            Gesture.LONG -> bindings.copy(long = binding)
        }
        copy(bindings = updatedBindings)
    }
}

fun parseSetAppBinding(fields: FieldReader): Command {
    val packageName = fields.readText("package name")
    val button = fields.readButton()
    val gesture = readGesture(fields)
    val binding = readBinding(fields)
    return createButtonCommand(button) {
        val currentBindings = appBindings[packageName] ?: AppBindings()
        val updatedBindings = when (gesture) {
            Gesture.SINGLE -> currentBindings.copy(single = binding)
            Gesture.DOUBLE -> currentBindings.copy(double = binding)
            Gesture.LONG -> currentBindings.copy(long = binding)
        }
        copy(appBindings = appBindings + (packageName to updatedBindings))
    }
}

fun parseSetDebounce(fields: FieldReader): Command {
    val button = fields.readButton()
    val value = fields.readInteger("debounceMs", DEBOUNCE_RANGE_MS).toInt()
    return createButtonCommand(button) { copy(debounceMs = value) }
}

fun parseSetSetting(fields: FieldReader): Command = when (val name = fields.readText("setting name")) {
    "mappingEnabled" -> createSettingCommand(fields.readBoolean(name)) { copy(mappingEnabled = it) }
    "pauseInCamera" -> createSettingCommand(fields.readBoolean(name)) { copy(pauseInCamera = it) }
    "pauseOnCall" -> createSettingCommand(fields.readBoolean(name)) { copy(pauseOnCall = it) }
    "vibrationEnabled" -> createSettingCommand(fields.readBoolean(name)) { copy(vibrationEnabled = it) }
    "longPressMs" -> createSettingCommand(readDuration(fields, name, LONG_PRESS_RANGE_MS)) { copy(longPressMs = it) }
    "doubleTapMs" -> createSettingCommand(readDuration(fields, name, DOUBLE_TAP_RANGE_MS)) { copy(doubleTapMs = it) }
    "excludedPackages" -> createSettingCommand(readPackageNames(fields)) { copy(excludedPackages = it) }
    // The engine does not read these, but storing one is still a configuration change.
    "telemetryOptIn", "onboardingDone" -> createSettingCommand(fields.readBoolean(name)) { this }
    else -> throw IllegalArgumentException("Unknown setting \"$name\"")
}

private fun readGesture(fields: FieldReader) = fields.readChoice("gesture", Gesture.entries, Gesture::id)

private fun readBinding(fields: FieldReader): Binding {
    val actionType = fields.readText("actionType")
    val param = if (actionType in ACTION_TYPES_WITH_PARAM) fields.readText("$actionType parameter") else null
    return Binding.parse(actionType, param, param?.let { Shortcut(packageName = it, intentUri = "") })
}

private fun readDuration(fields: FieldReader, name: String, rangeMs: LongRange) =
    fields.readInteger(name, rangeMs, DURATION_STEP_MS).toInt()

private fun readPackageNames(fields: FieldReader) =
    fields.readOptionalText().orEmpty().split(',').filter(String::isNotEmpty).toSet()

private fun createButtonCommand(button: Button, update: ButtonConfiguration.() -> ButtonConfiguration): Command =
    { updateConfiguration { copy(buttons = buttons + (button to getButton(button).update())) } }

private fun <T> createSettingCommand(value: T, update: Settings.(T) -> Settings): Command =
    { updateConfiguration { copy(settings = settings.update(value)) } }
