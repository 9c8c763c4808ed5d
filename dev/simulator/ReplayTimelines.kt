package app.rebutton.simulator

import kotlinx.serialization.Serializable
import kotlinx.serialization.json.Json
import java.io.PrintWriter
import kotlin.system.exitProcess

private const val MALFORMED_INPUT_EXIT_STATUS = 2

@Serializable
private class TimelineFile(val name: String, val text: String)

/**
 * Replays the files that dev/scripts/replayTimelines.mjs sends as a JSON array on standard input. Paths are not passed
 * as arguments because the JVM cannot open a non-ASCII path in a POSIX locale.
 */
fun main() {
    val files = Json.decodeFromString<List<TimelineFile>>(System.`in`.reader().readText())
    val output = PrintWriter(System.out.bufferedWriter())
    for (file in files) {
        val timeline = try {
            Timeline.parse(file.text)
        } catch (error: MalformedTimelineException) {
            output.flush()
            System.err.writer().use { it.write("${file.name}: ${error.message}\n") }
            exitProcess(MALFORMED_INPUT_EXIT_STATUS)
        }
        output.print("== ${file.name}\n")
        timeline.replay().forEach { output.print("$it\n") }
    }
    output.flush()
}
