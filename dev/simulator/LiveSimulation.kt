package app.rebutton.simulator

import app.rebutton.engine.Button
import app.rebutton.engine.KeyLearningEvent
import app.rebutton.engine.PressEvent
import app.rebutton.engine.ScreenOffCheckStatus
import app.rebutton.engine.bridge.toJson
import app.rebutton.engine.bridge.toPayload

/** Adds the output lines that only the preview needs. A line with JSON has the payload that the phone sends. */
class LiveSimulation(writeLine: (String) -> Unit) : Simulation(writeLine) {
    override fun vibrate() = writeOutput("vibrate")

    override fun onKeyDetected(button: Button) = writeOutput("detect ${button.id}")

    override fun onGestureReported(event: PressEvent) =
        writeOutput("report ${event.button.id} ${event.gesture.id} ${event.durationMs} ${event.keyDownTimeMs}")

    override fun onKeyLearned(event: KeyLearningEvent) = writeOutput("learn ${event.toPayload().toJson()}")

    override fun onScreenOffCheckChange(status: ScreenOffCheckStatus) =
        writeOutput("screen_off_check ${status.toPayload().toJson()}")

    override fun onRecentActivityChange() =
        writeOutput("activity ${engine.listRecentActivity().map { it.toPayload() }.toJson()}")
}
