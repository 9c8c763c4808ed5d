package app.rebutton.simulator

import app.rebutton.engine.Action
import app.rebutton.engine.ActionExecutor
import app.rebutton.engine.ActionResult
import app.rebutton.engine.Button
import app.rebutton.engine.Configuration
import app.rebutton.engine.EngineListener
import app.rebutton.engine.KeyEventType
import app.rebutton.engine.PressEvent
import app.rebutton.engine.RemapEngine

/** One parsed input line, without its time. */
typealias Command = Simulation.() -> Unit

/** Hosts the real engine on a [FakeDevice], as the service does on a phone. [isLive] adds the live protocol's lines. */
class Simulation(private val isLive: Boolean, private val writeLine: (String) -> Unit) {
    val device = FakeDevice()
    val engine = RemapEngine(FakeDevice.OWN_PACKAGE, device, PrintingExecutor(), PrintingListener())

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
            timeMs = engine.nextDeadlineMs?.takeIf { it <= limitMs } ?: return
            engine.advanceTo(timeMs)
        }
    }

    fun sendKeyEvent(button: Button, type: KeyEventType) {
        val isConsumed = engine.onKeyEvent(button, type, timeMs)
        // The single taps that a key-down resolves were made before it, so their lines come first.
        runDeadlines(timeMs)
        if (!isConsumed) writeOutput("pass ${type.commandName} ${button.id}")
    }

    fun updateConfiguration(update: Configuration.() -> Configuration) =
        engine.setConfiguration(engine.configuration.update(), timeMs)

    fun writeOutput(text: String) = writeLine("$timeMs $text")

    private inner class PrintingExecutor : ActionExecutor {
        override fun execute(action: Action): ActionResult {
            val result = device.applyAction(action)
            if (result == ActionResult.Success) writeOutput("run ${formatAction(action)}")
            return result
        }

        override fun vibrate() {
            if (isLive) writeOutput("vibrate")
        }
    }

    private inner class PrintingListener : EngineListener {
        override fun onGestureReported(event: PressEvent) {
            val text = "report ${event.button.id} ${event.gesture.id} ${event.durationMs}"
            writeOutput(if (isLive) "$text ${event.keyDownTimeMs}" else text)
        }

        override fun onKeyDetected(button: Button) = writeOutput("detect ${button.id}")

        override fun onActionFailed(action: Action, failure: ActionResult.Failure) =
            writeOutput("fail ${action.id} ${formatFailure(failure)}")

        override fun onError(error: Throwable) = writeOutput("error $error")
    }
}
