package app.rebutton.simulator

import app.rebutton.engine.Action
import app.rebutton.engine.ActionExecutor
import app.rebutton.engine.ActionResult
import app.rebutton.engine.Button
import app.rebutton.engine.Configuration
import app.rebutton.engine.EngineListener
import app.rebutton.engine.KeyEventType
import app.rebutton.engine.KeyLearningEvent
import app.rebutton.engine.NO_DEADLINE
import app.rebutton.engine.PressEvent
import app.rebutton.engine.RemapEngine
import app.rebutton.engine.ScreenOffCheckStatus
import app.rebutton.engine.VolumeSession

/** One parsed input line, without its time. */
typealias Command = Simulation.() -> Unit

/**
 * Hosts the real engine on a [FakeDevice], as the service does on a phone, and writes the output lines of a timeline.
 * The live protocol overrides the callbacks to add its own lines.
 */
open class Simulation(private val writeLine: (String) -> Unit, val device: FakeDevice = FakeDevice()) :
    ActionExecutor,
    EngineListener,
    VolumeSession {
    // The engine makes no call during its construction, so it can take the unfinished instance.
    val engine = RemapEngine(FakeDevice.OWN_PACKAGE, device, executor = this, listener = this, volumeSession = this)

    var timeMs = 0L
        private set

    fun runCommand(command: Command, timeMs: Long) {
        advanceTo(timeMs)
        command()
    }

    /** Stops at each deadline on the way, so that an output line has the time at which it was due. */
    fun advanceTo(targetTimeMs: Long) {
        runDeadlines(targetTimeMs)
        timeMs = targetTimeMs
    }

    fun runDeadlines(limitMs: Long = Long.MAX_VALUE) {
        while (true) {
            val deadlineMs = engine.nextDeadlineMs
            if (deadlineMs == NO_DEADLINE || deadlineMs > limitMs) return
            timeMs = maxOf(timeMs, deadlineMs)
            engine.advanceTo(timeMs)
        }
    }

    /** The event arrives now, and happened [delayMs] earlier. */
    fun sendButtonEvent(button: Button, type: KeyEventType, delayMs: Long = 0) {
        val isConsumed = engine.onButtonEvent(button, type, timeMs - delayMs, timeMs)
        // The taps that a key-down resolves were made before it, so their lines come first.
        runDeadlines(timeMs)
        if (!isConsumed) writeOutput("pass ${type.commandName} ${button.id}")
    }

    /** Sends the event of a physical key, and returns true if it is consumed. Writes no `pass` line. */
    fun sendKeyEvent(keyCode: Int, scanCode: Int, deviceId: Int, type: KeyEventType, delayMs: Long = 0): Boolean =
        engine.onKeyEvent(keyCode, scanCode, deviceId, type, timeMs - delayMs, timeMs).also { runDeadlines(timeMs) }

    fun updateConfiguration(update: Configuration.() -> Configuration) =
        engine.setConfiguration(engine.configuration.update(), timeMs)

    fun writeOutput(text: String) = writeLine("$timeMs $text")

    override fun execute(action: Action): ActionResult {
        val result = device.applyAction(action)
        if (result == ActionResult.Success) writeOutput("run ${formatAction(action)}")
        return result
    }

    override fun onActionFailed(action: Action, failure: ActionResult.Failure) =
        writeOutput("fail ${action.id} ${formatFailure(failure)}")

    override fun onGestureReported(event: PressEvent) =
        writeOutput("report ${event.button.id} ${event.gesture.id} ${event.durationMs}")

    override fun setActive(isActive: Boolean) = writeOutput("session ${formatSwitch(isActive)}")

    override fun onError(error: Throwable) = writeOutput("error $error")

    override fun vibrate() = Unit

    override fun onKeyDetected(button: Button) = Unit

    override fun onKeyLearned(event: KeyLearningEvent) = Unit

    override fun onScreenOffCheckChange(status: ScreenOffCheckStatus) = Unit

    override fun onRecentActivityChange() = Unit

    override fun regainPriority() = Unit

    override fun acquireWakeLock(timeoutMs: Long) = Unit

    override fun releaseWakeLock() = Unit
}
