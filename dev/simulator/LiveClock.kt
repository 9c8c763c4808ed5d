package app.rebutton.simulator

/**
 * Follows the host's clock, except between [stepTime] and [resumeTime]. Stepping gives a sequence of key events exact
 * intervals, however late the lines arrive.
 */
class LiveClock {
    private var offsetMs = 0L
    private var steppedTimeMs: Long? = null

    fun getTimeMs(hostTimeMs: Long): Long = steppedTimeMs ?: (hostTimeMs + offsetMs)

    /** Returns null while the clock is stopped, since it then never reaches [timeMs] by itself. */
    fun toHostTimeMs(timeMs: Long): Long? = if (steppedTimeMs == null) timeMs - offsetMs else null

    /** Stops the clock, and moves it forward by [durationMs]. */
    fun stepTime(durationMs: Long, hostTimeMs: Long) {
        steppedTimeMs = getTimeMs(hostTimeMs) + durationMs
    }

    fun resumeTime(hostTimeMs: Long) {
        offsetMs = getTimeMs(hostTimeMs) - hostTimeMs
        steppedTimeMs = null
    }
}
