package app.rebutton.simulator

import app.rebutton.engine.ConfigurationCodec
import app.rebutton.engine.ExternalDevice
import app.rebutton.engine.KeyEventType

private val NON_NEGATIVE_RANGE = 0L..Int.MAX_VALUE

/** Parses the fields that follow [name], which is a timeline command or a call that the app or the phone makes. */
fun parseLiveCommand(name: String, fields: FieldReader): Command = when (name) {
    "set_config" -> parseSetConfig(fields)
    "install_package" -> parseInstallPackage(fields)
    "connect_device" -> parseConnectDevice(fields)
    "start_key_detection" -> parseStartKeyDetection(fields)
    "stop_key_detection" -> createCommand { engine.setKeyDetectionButton(null, timeMs) }
    "start_key_learning" -> createCommand { engine.setKeyLearning(true, timeMs) }
    "stop_key_learning" -> createCommand { engine.setKeyLearning(false, timeMs) }
    "start_screen_off_check" -> createCommand { engine.setScreenOffCheck(true, timeMs) }
    "stop_screen_off_check" -> createCommand { engine.setScreenOffCheck(false, timeMs) }
    else -> parseTimelineCommand(name, fields)
}

fun FieldReader.readNonNegativeInteger(name: String): Long = readInteger(name, NON_NEGATIVE_RANGE)

fun FieldReader.readKeyEvent() = LiveKeyEvent(
    type = readChoice("key event", KeyEventType.entries, KeyEventType::commandName),
    keyName = readText("key name"),
    keyCode = readNonNegativeInteger("keyCode").toInt(),
    scanCode = readNonNegativeInteger("scanCode").toInt(),
    deviceId = readNonNegativeInteger("deviceId").toInt(),
)

private fun parseSetConfig(fields: FieldReader): Command {
    val configuration = ConfigurationCodec.decode(fields.readRemainingText())
    return {
        engine.setConfiguration(configuration, timeMs)
        if (configuration == null) writeOutput("error Undecodable configuration: every key passes through")
    }
}

private fun parseInstallPackage(fields: FieldReader): Command {
    val packageName = fields.readText("package name")
    return { device.uninstalledPackages -= packageName }
}

private fun parseConnectDevice(fields: FieldReader): Command {
    val deviceId = fields.readNonNegativeInteger("deviceId").toInt()
    val externalDevice = ExternalDevice(descriptor = fields.readText("descriptor"), name = fields.readRemainingText())
    return { device.externalDevices[deviceId] = externalDevice }
}

private fun parseStartKeyDetection(fields: FieldReader): Command {
    val button = fields.readButton()
    return { engine.setKeyDetectionButton(button, timeMs) }
}
