package app.rebutton.simulator

import app.rebutton.engine.KeyEventType

/** The fields of an `android.view.KeyEvent`. [keyName] appears only in the `pass` line. */
class LiveKeyEvent(val type: KeyEventType, val keyName: String, val keyCode: Int, val scanCode: Int, val deviceId: Int)

/** Delivers key events as Android does: it can hold one back, until a timeout or until the next key event. */
class LiveKeyDispatcher(private val simulation: Simulation) {
    private class PendingEvent(val event: LiveKeyEvent, val eventTimeMs: Long, val deadlineMs: Long)

    private var pendingEvent: PendingEvent? = null

    val nextDeadlineMs: Long?
        get() = pendingEvent?.deadlineMs

    fun dispatchEvent(event: LiveKeyEvent, maxDelayMs: Long) {
        deliverPendingEvent()
        pendingEvent = PendingEvent(event, simulation.timeMs, simulation.timeMs + maxDelayMs)
    }

    fun advanceTo(timeMs: Long) {
        val deadlineMs = nextDeadlineMs?.takeIf { it <= timeMs } ?: return
        simulation.advanceTo(deadlineMs)
        deliverPendingEvent()
    }

    private fun deliverPendingEvent() {
        val pending = pendingEvent ?: return
        pendingEvent = null
        with(pending.event) {
            val delayMs = simulation.timeMs - pending.eventTimeMs
            val isConsumed = simulation.sendKeyEvent(keyCode, scanCode, deviceId, type, delayMs)
            if (!isConsumed) simulation.writeOutput("pass ${type.commandName} $keyName")
        }
    }
}
