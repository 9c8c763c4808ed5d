package app.rebutton.simulator

import app.rebutton.engine.Button
import app.rebutton.engine.ConfigurationCodec
import app.rebutton.engine.PressEvent

/** The live protocol: the timeline commands without a time, plus the commands that the preview needs. */
class LiveSession(writeLine: (String) -> Unit) {
    private val simulation = object : Simulation(writeLine) {
        override fun vibrate() = writeOutput("vibrate")

        override fun onKeyDetected(button: Button) = writeOutput("detect ${button.id}")

        override fun onGestureReported(event: PressEvent) =
            writeOutput("report ${event.button.id} ${event.gesture.id} ${event.durationMs} ${event.keyDownTimeMs}")
    }
    private val pendingSyncTokens = mutableListOf<String>()

    val nextDeadlineMs: Long?
        get() = simulation.engine.nextDeadlineMs

    fun handleLine(line: String, timeMs: Long) {
        advanceTo(timeMs)
        if (line.isBlank() || line.trimStart().startsWith("#")) return
        val command = try {
            parseLine(line)
        } catch (error: IllegalArgumentException) {
            createCommand { writeOutput("error ${error.message}") }
        }
        simulation.runCommand(command, timeMs)
        advanceTo(timeMs)
    }

    fun advanceTo(timeMs: Long) {
        simulation.advanceTo(timeMs)
        if (!simulation.engine.isIdle) return
        pendingSyncTokens.forEach { simulation.writeOutput("idle $it") }
        pendingSyncTokens.clear()
    }

    private fun parseLine(line: String): Command {
        val fields = FieldReader(line)
        val command = when (val name = fields.readText("command")) {
            "set_config" -> parseSetConfig(fields)
            "install_package" -> parseInstallPackage(fields)
            "start_key_detection" -> parseStartKeyDetection(fields)
            "stop_key_detection" -> createCommand { engine.setKeyDetectionButton(null, timeMs) }
            "sync" -> parseSync(fields)
            else -> parseTimelineCommand(name, fields)
        }
        fields.requireEnd()
        return command
    }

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

    private fun parseStartKeyDetection(fields: FieldReader): Command {
        val button = fields.readButton()
        return { engine.setKeyDetectionButton(button, timeMs) }
    }

    private fun parseSync(fields: FieldReader): Command {
        val token = fields.readText("token")
        return { pendingSyncTokens += token }
    }
}
