package app.rebutton.simulator.bridge

import app.rebutton.engine.platform.Scheduler

/** A task queue whose clock moves only in [advanceBy]. */
class VirtualScheduler : Scheduler {
    private class ScheduledTask(val task: Runnable, val timeMs: Long)

    private val scheduledTasks = mutableListOf<ScheduledTask>()
    private var currentTimeMs = 0L

    override fun getTimeMs() = currentTimeMs

    override fun scheduleTask(task: Runnable, timeMs: Long) {
        scheduledTasks += ScheduledTask(task, timeMs)
    }

    override fun cancelTask(task: Runnable) {
        scheduledTasks.removeAll { it.task === task }
    }

    /** Runs the tasks that become due, in time order. */
    fun advanceBy(durationMs: Long) {
        val endTimeMs = currentTimeMs + durationMs
        while (true) {
            val next = scheduledTasks.filter { it.timeMs <= endTimeMs }.minByOrNull { it.timeMs } ?: break
            scheduledTasks.remove(next)
            currentTimeMs = maxOf(currentTimeMs, next.timeMs)
            next.task.run()
        }
        currentTimeMs = endTimeMs
    }
}
