package app.rebutton.simulator

import app.rebutton.engine.NO_DEADLINE

/** The live protocol of docs/preview.md. All times that it takes and returns are on the host's clock. */
class LiveSession(writeLine: (String) -> Unit) {
    private val simulation = LiveSimulation(writeLine)
    private val keyDispatcher = LiveKeyDispatcher(simulation)
    private val clock = LiveClock()
    private val pendingSyncTokens = mutableListOf<String>()

    val nextDeadlineMs: Long?
        get() = minOf(simulation.engine.nextDeadlineMs, keyDispatcher.nextDeadlineMs ?: NO_DEADLINE)
            .takeIf { it != NO_DEADLINE }
            ?.let(clock::toHostTimeMs)

    fun handleLine(line: String, hostTimeMs: Long) {
        advanceTo(hostTimeMs)
        if (line.isBlank() || line.trimStart().startsWith("#")) return
        val command = try {
            parseLine(line, hostTimeMs)
        } catch (error: IllegalArgumentException) {
            createCommand { writeOutput("error ${error.message}") }
        }
        simulation.command()
        advanceTo(hostTimeMs)
    }

    fun advanceTo(hostTimeMs: Long) {
        val timeMs = clock.getTimeMs(hostTimeMs)
        keyDispatcher.advanceTo(timeMs)
        simulation.advanceTo(timeMs)
        if (!simulation.engine.isIdle || keyDispatcher.nextDeadlineMs != null) return
        pendingSyncTokens.forEach { simulation.writeOutput("idle $it") }
        pendingSyncTokens.clear()
    }

    private fun parseLine(line: String, hostTimeMs: Long): Command {
        val fields = FieldReader(line)
        val command = when (val name = fields.readText("command")) {
            "send_key" -> parseSendKey(fields)
            "sync" -> parseSync(fields)
            "step_clock" -> parseStepClock(fields, hostTimeMs)
            "resume_clock" -> createCommand { clock.resumeTime(hostTimeMs) }
            else -> parseLiveCommand(name, fields)
        }
        fields.requireEnd()
        return command
    }

    private fun parseSendKey(fields: FieldReader): Command {
        val event = fields.readKeyEvent()
        val maxDelayMs = fields.readNonNegativeInteger("maxDelayMs")
        return { keyDispatcher.dispatchEvent(event, maxDelayMs) }
    }

    private fun parseSync(fields: FieldReader): Command {
        val token = fields.readText("token")
        return { pendingSyncTokens += token }
    }

    private fun parseStepClock(fields: FieldReader, hostTimeMs: Long): Command {
        val durationMs = fields.readNonNegativeInteger("durationMs")
        val token = fields.readText("token")
        return {
            clock.stepTime(durationMs, hostTimeMs)
            this@LiveSession.advanceTo(hostTimeMs)
            writeOutput("stepped $token")
        }
    }
}
