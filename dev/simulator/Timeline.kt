package app.rebutton.simulator

class MalformedTimelineException(val lineNumber: Int, cause: IllegalArgumentException) :
    Exception("${cause.message} at line $lineNumber", cause)

/** The input lines of a timeline file. */
class Timeline private constructor(private val steps: List<Step>) {
    private class Step(val timeMs: Long, val command: Command)

    /** Runs the lines on a fresh engine, on virtual time, and returns the output lines. */
    fun replay(): List<String> = buildList {
        val simulation = Simulation(writeLine = ::add)
        steps.forEach { simulation.runCommand(it.command, it.timeMs) }
        simulation.runDeadlines()
    }

    companion object {
        // Half of the range, so that adding a duration to a time cannot overflow.
        private val TIME_RANGE_MS = 0..Long.MAX_VALUE / 2

        /** @throws MalformedTimelineException for the first malformed line or decreasing time. */
        fun parse(text: String): Timeline {
            val steps = mutableListOf<Step>()
            val inputLines = text.lineSequence().map(String::trim).takeWhile { it != "expect" }
            for ((index, line) in inputLines.withIndex()) {
                if (line.isEmpty() || line.startsWith("#")) continue
                try {
                    steps += parseStep(line, previousTimeMs = steps.lastOrNull()?.timeMs ?: 0)
                } catch (error: IllegalArgumentException) {
                    throw MalformedTimelineException(index + 1, error)
                }
            }
            return Timeline(steps)
        }

        private fun parseStep(line: String, previousTimeMs: Long): Step {
            val fields = FieldReader(line)
            val timeMs = fields.readInteger("TIME", TIME_RANGE_MS)
            require(timeMs >= previousTimeMs) { "Decreasing TIME \"$timeMs\" (after $previousTimeMs)" }
            val command = parseTimelineCommand(fields.readText("command"), fields)
            fields.requireEnd()
            return Step(timeMs, command)
        }
    }
}
