package app.rebutton.simulator

import app.rebutton.engine.ActionCatalog
import app.rebutton.engine.Binding
import app.rebutton.engine.BindingOverride
import app.rebutton.engine.Button
import app.rebutton.engine.ButtonConfiguration
import app.rebutton.engine.Chord
import app.rebutton.engine.Condition
import app.rebutton.engine.Gesture
import app.rebutton.engine.Settings
import app.rebutton.engine.Shortcut
import app.rebutton.engine.StateCondition

// A timeline bypasses the configuration reader, so the parser applies its timing limits. Any debounce is allowed.
private val LONG_PRESS_RANGE_MS = 200L..2000L
private val DOUBLE_TAP_RANGE_MS = 100L..1000L
private const val DURATION_STEP_MS = 50L
private val DEBOUNCE_RANGE_MS = 0L..Int.MAX_VALUE

fun parseSetBinding(fields: FieldReader): Command {
    val button = fields.readButton()
    val override = readOverride(fields)
    return createButtonCommand(button) { copy(bindings = bindings.withOverride(override)) }
}

fun parseSetAppBinding(fields: FieldReader): Command =
    parseSetOverride(Condition.App(fields.readText("package name")), fields)

fun parseSetStateBinding(fields: FieldReader): Command =
    parseSetOverride(fields.readChoice("state", StateCondition.entries, StateCondition::id), fields)

fun parseSetChord(fields: FieldReader): Command {
    val chord = Chord(fields.readButton(), fields.readButton(), readBinding(fields))
    val pair = setOf(chord.firstButton, chord.secondButton)
    require(pair.size == 2) { "Repeated buttonId \"${chord.firstButton.id}\" (expected two different buttons)" }
    return {
        updateConfiguration {
            val otherChords = chords.filter { setOf(it.firstButton, it.secondButton) != pair }
            copy(chords = if (chord.binding == Binding.Default) otherChords else otherChords + chord)
        }
    }
}

fun parseSetBroken(fields: FieldReader): Command {
    val button = fields.readButton()
    val value = fields.readBoolean("isBroken")
    return createButtonCommand(button) { copy(isBroken = value) }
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

private fun parseSetOverride(condition: Condition, fields: FieldReader): Command {
    val button = fields.readButton()
    val change = readOverride(fields)
    return createButtonCommand(button) {
        val current = overrides[condition]
        val override = BindingOverride(
            single = change.single ?: current?.single,
            double = change.double ?: current?.double,
            triple = change.triple ?: current?.triple,
            long = change.long ?: current?.long,
        )
        copy(overrides = overrides + (condition to override))
    }
}

/** Reads `GESTURE ACTION [PARAM]` as an override of that one gesture. */
private fun readOverride(fields: FieldReader): BindingOverride {
    val gesture = fields.readChoice("gesture", Gesture.entries, Gesture::id)
    val binding = readBinding(fields)
    return when (gesture) {
        Gesture.SINGLE -> BindingOverride(single = binding)
        Gesture.DOUBLE -> BindingOverride(double = binding)
        Gesture.TRIPLE -> BindingOverride(triple = binding)
        Gesture.LONG -> BindingOverride(long = binding)
    }
}

private fun readBinding(fields: FieldReader): Binding {
    val actionType = fields.readText("actionType")
    val hasParam = actionType in ActionCatalog.PARAMETERIZED_ACTION_TYPES
    val param = if (hasParam) fields.readText("$actionType parameter") else null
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
