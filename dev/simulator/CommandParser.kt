package app.rebutton.simulator

import app.rebutton.engine.KeyEventType
import app.rebutton.engine.SessionKey

private val DELAY_RANGE_MS = 0L..Int.MAX_VALUE

/** Parses the fields that follow the timeline command [name]. */
fun parseTimelineCommand(name: String, fields: FieldReader): Command {
    val keyEventType = KeyEventType.entries.find { it.commandName == name }
    if (keyEventType != null) return parseKeyEvent(keyEventType, fields)
    return when (name) {
        "set_binding" -> parseSetBinding(fields)
        "set_app_binding" -> parseSetAppBinding(fields)
        "set_state_binding" -> parseSetStateBinding(fields)
        "set_chord" -> parseSetChord(fields)
        "set_broken" -> parseSetBroken(fields)
        "set_debounce" -> parseSetDebounce(fields)
        "set_setting" -> parseSetSetting(fields)
        "set_device_state" -> parseSetDeviceState(fields)
        "change_window" -> parseChangeWindow(fields)
        "uninstall_package" -> parseUninstallPackage(fields)
        "open_test_pad" -> createCommand { engine.setTestPadOpen(true, timeMs) }
        "close_test_pad" -> createCommand { engine.setTestPadOpen(false, timeMs) }
        "turn_screen_off" -> createCommand { engine.setScreenOn(false, timeMs) }
        "turn_screen_on" -> createCommand { engine.setScreenOn(true, timeMs) }
        "session_key" -> parseSessionKey(fields)
        else -> throw IllegalArgumentException("Unknown command \"$name\"")
    }
}

/** Marks a lambda as a [Command] where braces alone would be read as a block. */
fun createCommand(command: Command): Command = command

private fun parseKeyEvent(type: KeyEventType, fields: FieldReader): Command {
    val button = fields.readButton()
    val delayMs = if (fields.hasField) fields.readInteger("DELAY", DELAY_RANGE_MS) else 0
    return { sendButtonEvent(button, type, delayMs) }
}

private fun parseSessionKey(fields: FieldReader): Command {
    val key = fields.readChoice("session key", SessionKey.entries, SessionKey::id)
    return { engine.onSessionKey(key, timeMs) }
}

private fun parseSetDeviceState(fields: FieldReader): Command {
    val flag = fields.readChoice("device state", DeviceFlag.entries, DeviceFlag::id)
    val value = fields.readBoolean(flag.id)
    return {
        device[flag] = value
        if (flag.isAudioState) engine.onAudioChange(timeMs)
    }
}

private fun parseChangeWindow(fields: FieldReader): Command {
    val packageName = fields.readText("package name")
    val windowType = fields.readChoice("window type", listOf("activity", "overlay")) { it }
    return { engine.onWindowChange(packageName, windowType == "activity", timeMs) }
}

private fun parseUninstallPackage(fields: FieldReader): Command {
    val packageName = fields.readText("package name")
    return { device.uninstalledPackages += packageName }
}
