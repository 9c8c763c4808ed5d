package app.rebutton.simulator

import java.io.PrintWriter
import java.util.concurrent.ScheduledFuture
import java.util.concurrent.ScheduledThreadPoolExecutor
import java.util.concurrent.TimeUnit
import kotlin.time.TimeSource

/** Runs a [LiveSession] on the real clock. One thread and one timer correspond to the service's `Handler`. */
private class LiveSimulator(writeLine: (String) -> Unit) : AutoCloseable {
    private val session = LiveSession(writeLine)
    private val startTime = TimeSource.Monotonic.markNow()
    private val executor = ScheduledThreadPoolExecutor(1)
    private var timer: ScheduledFuture<*>? = null

    private val currentTimeMs: Long
        get() = startTime.elapsedNow().inWholeMilliseconds

    fun handleLine(line: String) {
        executor.submit {
            session.handleLine(line, currentTimeMs)
            restartTimer()
        }.get()
    }

    override fun close() {
        executor.shutdownNow()
    }

    private fun handleTimer() {
        session.advanceTo(currentTimeMs)
        restartTimer()
    }

    private fun restartTimer() {
        timer?.cancel(false)
        timer = session.nextDeadlineMs?.let { deadlineMs ->
            executor.schedule(::handleTimer, deadlineMs - currentTimeMs, TimeUnit.MILLISECONDS)
        }
    }
}

fun main() {
    val output = PrintWriter(System.out.bufferedWriter())
    val writeLine = { line: String ->
        output.print("$line\n")
        output.flush()
    }
    LiveSimulator(writeLine).use { simulator ->
        writeLine("ready")
        System.`in`.reader().forEachLine(simulator::handleLine)
    }
}
